import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { locationAllowed } from '@/dev/standIns/van';
import { Section, Switch } from './controls';
import type { Hand } from './hand';
import { allowCamera, allowLocation } from './permissions';

export function PhoneSettings({ hand }: { hand: Hand }): ReactElement {
  const { cameraAllowed, webcam } = useStore(hand.state);
  const located = useStore(locationAllowed);
  return (
    <Section title="Phone settings">
      <Switch icon="location" label="Location permission" on={located} onChange={allowLocation} />
      <Switch
        icon="camera"
        label="Camera permission"
        on={cameraAllowed}
        onChange={(on) => allowCamera(hand, on)}
      />
      <Switch
        icon="videocam"
        label="Real webcam"
        detail={webcam ? 'When the camera next opens' : undefined}
        on={webcam}
        onChange={(on) => hand.setCamera({ webcam: on })}
      />
    </Section>
  );
}
