import type { PickedFile, TextFile } from '../../src/platform/device';

export function pickFileInBrowser(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null,
      );
    };
    input.click();
  });
}

export function downloadFileInBrowser({ fileName, mimeType, text }: TextFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
