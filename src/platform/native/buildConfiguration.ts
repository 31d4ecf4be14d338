import { NativeModules } from 'react-native';
import { resolveApiBaseUrl } from './resolveApiBaseUrl';

// Babel replaces each `process.env` read with its value at bundle time; see babel.config.js.
declare const process: { env: Record<string, string | undefined> };

export const API_BASE_URL = resolveApiBaseUrl({
  configuredUrl: process.env.API_BASE_URL,
  bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
  isDebugBuild: __DEV__,
});

export const APPLE_SERVICES_ID = process.env.APPLE_SERVICES_ID;
export const APPLE_REDIRECT_URI = process.env.APPLE_REDIRECT_URI;
