import { encode } from 'uqr';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Returns an SVG path of the dark modules, each one unit square, and the symbol's side length. */
export function buildQrPath(text: string): { path: string; size: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), size };
}
