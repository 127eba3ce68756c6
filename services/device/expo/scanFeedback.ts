import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import type { ScanFeedback } from '@/services/device/types';

export function createScanFeedback(): ScanFeedback {
  // The beep must sound with the ringer off, and over the van's radio without stopping it.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const options = { keepAudioSessionActive: true };
  const cues = {
    accepted: {
      player: createAudioPlayer(require('@/assets/sounds/accepted.wav'), options),
      vibrate: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    },
    refused: {
      player: createAudioPlayer(require('@/assets/sounds/refused.wav'), options),
      vibrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    },
  };

  return (outcome) => {
    const { player, vibrate } = cues[outcome];
    // The scan is already saved, so a cue that fails must not undo or delay it.
    void Promise.allSettled([player.seekTo(0).then(() => player.play()), vibrate()]);
  };
}
