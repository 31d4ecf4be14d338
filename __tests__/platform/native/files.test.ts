import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { pickFile } from '../../../src/platform/native/pickFile';
import { shareSheet } from '../../../src/platform/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
    readFile: async (path: string) => `content of ${path}`,
  },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///app%20cache/import' }],
  pick: jest.fn(async () => [{ uri: 'content://document/1', name: 'cards.csv', size: 12 }]),
}));

test('reads a picked file from a local copy and removes the copy', async () => {
  const file = await pickFile();

  expect(await file?.readText()).toBe('content of /app cache/import');
  expect(FileSystem.unlink).toHaveBeenCalledWith('/app cache/import');
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('shares a file whose name contains path and URL delimiters', async () => {
  await shareSheet.shareFile({
    fileName: 'Fire/Ice #1.txt',
    mimeType: 'text/plain',
    text: '1 Opt',
  });

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/exports/Fire_Ice__1.txt', '1 Opt');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/exports/Fire_Ice__1.txt' }),
  );
});
