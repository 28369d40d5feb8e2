import { openBrowserAsync } from 'expo-web-browser';
import { fileLinkSchema, storedFileSchema, type StoredFile } from '@portal/contract/uploads';
import type { LocalFile } from '@/types/device';
import { Failure } from '@/utils/failure';
import { fileShelf } from './fileShelf';
import { request } from './session';
import { API_URL } from './transport';

const GONE = 410;
// The last bytes of a file can wait long in the phone's own buffers.
const UPLOAD_PATIENCE_MS = 90_000;

export async function uploadFile(
  file: LocalFile,
  onProgress?: (share: number) => void,
): Promise<StoredFile> {
  const body = new FormData();
  const part = await fileShelf.formPartOf(file).catch(() => {
    throw new Failure('file_missing', GONE);
  });
  body.append('file', part);
  const path = `/uploads?name=${encodeURIComponent(file.name)}`;
  return request(
    { method: 'POST', path, body, onProgress, patienceMs: UPLOAD_PATIENCE_MS },
    storedFileSchema,
  );
}

/** A stored file's short-lived full address, which a viewer or player can load without a token. */
export async function linkToFile(url: string): Promise<string> {
  return `${API_URL}${(await request({ path: `${url}/link` }, fileLinkSchema)).url}`;
}

export async function openStoredFile(url: string): Promise<void> {
  await openBrowserAsync(await linkToFile(url));
}
