import type { CameraPermissionStatus } from '../../src/platform/camera';
import { createStateStore } from '../../src/services/stateStore';

const STORAGE_KEY = 'fakeSettings';

export interface FakeSettings {
  isOnline: boolean;
  cameraPermission: CameraPermissionStatus;
  isAdFailing: boolean;
}

/** The simulated conditions of the phone. They survive a reload. */
export const fakeSettings = createStateStore<FakeSettings>({
  isOnline: true,
  cameraPermission: 'undetermined',
  isAdFailing: false,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<FakeSettings>),
});

export function updateFakeSettings(changes: Partial<FakeSettings>): void {
  fakeSettings.setState({ ...fakeSettings.getState(), ...changes });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(fakeSettings.getState()));
}
