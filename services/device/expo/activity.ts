import { AppState } from 'react-native';
import type { AppActivity } from '@/services/device/types';

export const activity: AppActivity = {
  isInForeground: () => AppState.currentState === 'active',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
