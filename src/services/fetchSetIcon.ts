import type { Transport } from '../platform/network';

/** Downloads a set's SVG icon without its fill colors, so that the caller can tint it. */
export async function fetchSetIcon(transport: Transport, iconUrl: string): Promise<string> {
  // Image hosts reject the default User-Agent of HTTP libraries.
  const response = await transport.fetch(
    new Request(iconUrl, { headers: { 'User-Agent': 'Ninepocket' } }),
  );
  if (!response.ok) {
    throw new Error(`Set icon request failed with status ${response.status}`);
  }
  return (await response.text()).replace(/\sfill="(?!none)[^"]*"/g, '');
}
