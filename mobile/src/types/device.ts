import type { z } from 'zod';
import type { localFileSchema } from '@/storage/localFile';

/** What a native module and its web twin both provide. */

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type LocalFile = z.infer<typeof localFileSchema>;

/** A file from a picker or the camera, at an address that may not outlast the app. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileShelf {
  /** Copies the file to where it survives a restart. */
  keep(studentId: string, file: PickedFile): Promise<LocalFile>;
  /** An address from which to show or process it. */
  uriOf(file: LocalFile): Promise<string>;
  /** What FormData takes for it. */
  formPartOf(file: LocalFile): Promise<Blob>;
  remove(file: LocalFile): Promise<void>;
  clear(studentId: string): Promise<void>;
}
