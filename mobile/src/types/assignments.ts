import type { z } from 'zod';
import type { submissionDraftSchema } from '@/storage/submissionDraft';

export type SubmissionDraft = z.infer<typeof submissionDraftSchema>;
export type PagePhoto = SubmissionDraft['pages'][number];

/** Makes an A4 page of each photo, and resolves with the PDF's temporary address. */
export type MakePdf = (pages: readonly PagePhoto[]) => Promise<string>;
