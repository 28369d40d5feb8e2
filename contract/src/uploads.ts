import { z } from 'zod';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_FILES = 10;

export const IMAGE_TYPES = ['image/jpeg', 'image/png'] as const;
export const UPLOAD_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  ...IMAGE_TYPES,
] as const;

export const storedFileSchema = z.object({
  name: z.string(),
  url: z.string(),
  mime: z.string(),
  sizeBytes: z.number().int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** How a request names a file that was uploaded before: by the `url` that the upload returned. */
export const fileUrlSchema = z.string().max(200);
export const fileUrlsSchema = z.array(fileUrlSchema).max(MAX_FILES);

export const fileLinkSchema = z.object({ url: z.string() });
