import { getDocumentAsync } from 'expo-document-picker';
import { MAX_FILE_BYTES, MAX_FILES, UPLOAD_TYPES } from '@portal/contract/uploads';
import type { LocalFile, PickedFile } from '@/types/device';
import { fileShelf } from './fileShelf';

export type FileRefusal = 'file_too_large' | 'unsupported_type' | 'too_many_files';

export interface Picked {
  files: LocalFile[];
  /** Why some were left out, as an error code. */
  refusal?: FileRefusal;
}

export interface PickRules {
  /** How many more files may be added. */
  room?: number;
  types?: readonly string[];
}

/** Keeps the files that the server would take, and says why it would not take the others. */
export async function admitFiles(
  studentId: string,
  candidates: readonly (PickedFile & { size?: number })[],
  { room = MAX_FILES, types = UPLOAD_TYPES }: PickRules = {},
): Promise<Picked> {
  const picked: Picked = { files: [] };
  for (const candidate of candidates) {
    if ((candidate.size ?? 0) > MAX_FILE_BYTES) picked.refusal = 'file_too_large';
    else if (!types.includes(candidate.mime)) picked.refusal = 'unsupported_type';
    else if (picked.files.length >= room) picked.refusal = 'too_many_files';
    else {
      // A picker does not always know the size.
      const file = await fileShelf.keep(studentId, candidate);
      if (file.sizeBytes <= MAX_FILE_BYTES) picked.files.push(file);
      else {
        picked.refusal = 'file_too_large';
        await fileShelf.remove(file);
      }
    }
  }
  return picked;
}

export async function pickDocuments(studentId: string, rules: PickRules = {}): Promise<Picked> {
  const { assets } = await getDocumentAsync({
    type: [...(rules.types ?? UPLOAD_TYPES)],
    multiple: rules.room !== 1,
    base64: false,
  });
  const candidates = (assets ?? []).map((asset) => ({ ...asset, mime: asset.mimeType ?? '' }));
  return admitFiles(studentId, candidates, rules);
}
