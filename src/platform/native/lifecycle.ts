import { AppState } from 'react-native';
import type { AppLifecycle } from '../device';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports "inactive" under system dialogs, while the app is still in the foreground.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
