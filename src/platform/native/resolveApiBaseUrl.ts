const DEVELOPMENT_API_PORT = 8000;

interface BuildProperties {
  configuredUrl: string | undefined;
  /** The URL from which the JavaScript bundle was loaded. */
  bundleUrl: string;
  isDebugBuild: boolean;
}

/** Returns the API's base URL without a trailing slash. A debug build defaults to Metro's host. */
export function resolveApiBaseUrl({
  configuredUrl,
  bundleUrl,
  isDebugBuild,
}: BuildProperties): string {
  if (!isDebugBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(`API_BASE_URL must be an HTTPS URL in a release build, got "${configuredUrl}"`);
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const { hostname } = new URL(bundleUrl);
  if (!hostname) {
    throw new Error('API_BASE_URL must be set in a debug build that does not load from Metro');
  }
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
