import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform as NativePlatform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { install as installCryptoGlobals, randomBytes } from 'react-native-quick-crypto';
import type { Platform } from '../platform';
import { AdBanner } from './AdBanner';
import { createAppleSignIn } from './appleSignIn';
import { API_BASE_URL, APPLE_REDIRECT_URI, APPLE_SERVICES_ID } from './buildConfiguration';
import { cameraPermission } from './cameraPermission';
import { createCrashReporter } from './crashReporter';
import { lifecycle } from './lifecycle';
import { createNetworkStatus } from './networkStatus';
import { pickFile } from './pickFile';
import { RemoteImage } from './RemoteImage';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { openSqlDriver } from './sqlDriver';
import { SystemAppleButton } from './SystemAppleButton';
import { TextReader } from './textReader/TextReader';
import { transport } from './transport';
import { triggerHaptic } from './triggerHaptic';

export function createNativePlatform(): Platform {
  // uuid reads the global `crypto`, which Hermes lacks.
  installCryptoGlobals();
  return {
    apiBaseUrl: API_BASE_URL,
    getTime: Date.now,
    openSqlDriver,
    transport,
    network: createNetworkStatus(lifecycle),
    lifecycle,
    secureStore,
    crashReporter: createCrashReporter(),
    cameraPermission,
    appleSignIn: createAppleSignIn({
      servicesId: APPLE_SERVICES_ID,
      redirectUri: APPLE_REDIRECT_URI,
    }),
    shareSheet,
    TextReader,
    RemoteImage,
    AdBanner,
    SystemAppleButton: NativePlatform.OS === 'ios' ? SystemAppleButton : undefined,
    pickFile,
    copyText: text => Clipboard.setString(text),
    getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    triggerHaptic,
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
