import type { CameraPermission, TextReader } from './camera';
import type {
  AppLifecycle,
  AppleSignIn,
  CrashReporter,
  HapticEffect,
  PickedFile,
  SecureStore,
  ShareSheet,
} from './device';
import type { NetworkStatus, Transport } from './network';
import type { SqlDriver } from './sqlDriver';
import type { AdBanner, RemoteImage, SystemAppleButton } from './views';

/** The capabilities that the services need. None of them involves React. */
export interface ServicePlatform {
  apiBaseUrl: string;
  /** Returns the device clock in epoch milliseconds. */
  getTime(): number;
  openSqlDriver(): Promise<SqlDriver>;
  transport: Transport;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  secureStore: SecureStore;
  crashReporter: CrashReporter;
}

/** Everything that an entry point passes to `<App>`. */
export interface Platform extends ServicePlatform {
  cameraPermission: CameraPermission;
  appleSignIn: AppleSignIn;
  shareSheet: ShareSheet;
  TextReader: TextReader;
  RemoteImage: RemoteImage;
  AdBanner: AdBanner;
  /** Only iOS has one. */
  SystemAppleButton?: SystemAppleButton;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  copyText(text: string): void;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  triggerHaptic(effect: HapticEffect): void;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
}
