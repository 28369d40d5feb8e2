import { Directory, File, Paths } from 'expo-file-system';
import type { FileShelf, LocalFile } from '@/types/device';
import { newId } from './newId';

const FOLDER = 'unsent';

// Only the key is stored, since iOS moves the documents folder on an update.
const fileOf = ({ key }: Pick<LocalFile, 'key'>) => new File(Paths.document, FOLDER, key);
const folderOf = (studentId: string) => new Directory(Paths.document, FOLDER, studentId);

export const fileShelf: FileShelf = {
  async keep(studentId, { uri, name, mime }) {
    folderOf(studentId).create({ intermediates: true, idempotent: true });
    const key = `${studentId}/${newId()}`;
    await new File(uri).copy(fileOf({ key }));
    return { key, name, mime, sizeBytes: fileOf({ key }).size };
  },
  uriOf: async (file) => fileOf(file).uri,
  async formPartOf(file) {
    if (!fileOf(file).exists) throw new Error('The file is gone.');
    return { uri: fileOf(file).uri, name: 'file', type: file.mime } as unknown as Blob;
  },
  async remove(file) {
    if (fileOf(file).exists) fileOf(file).delete();
  },
  async clear(studentId) {
    if (folderOf(studentId).exists) folderOf(studentId).delete();
  },
};
