import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { CameraPermission, CameraPermissionStatus } from '../camera';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** The library's "denied" means requestable. On Android, `check` never returns "blocked". */
const STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export const cameraPermission: CameraPermission = {
  getStatus: async () => STATUSES[await check(PERMISSION)],
  requestAccess: async () =>
    STATUSES[await request(PERMISSION)] === 'granted' ? 'granted' : 'denied',
  openSettings: () => openSettings('application'),
};
