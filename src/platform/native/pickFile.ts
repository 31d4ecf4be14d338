import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { PickedFile } from '../device';

const LOCAL_COPY_NAME = 'import';

/** A picked URI may name a cloud document, so its content is read from a temporary local copy. */
async function readText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await FileSystem.readFile(path);
  } finally {
    await FileSystem.unlink(path);
  }
}

/** Offers every file type, because providers report inconsistent types for CSV and deck files. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    return {
      fileName: name ?? LOCAL_COPY_NAME,
      byteCount: size ?? 0,
      readText: () => readText(uri),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
