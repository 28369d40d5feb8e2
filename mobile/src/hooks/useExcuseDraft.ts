import { useState } from 'react';
import { z } from 'zod';
import { reasonCategorySchema, type ExcuseScope } from '@portal/contract/attendance';
import { MAX_FILES } from '@portal/contract/uploads';
import { queueExcuse } from '@/services/excuses';
import { pickDocuments } from '@/services/filePicker';
import { fileShelf } from '@/services/fileShelf';
import { pickPhoto } from '@/services/photoPicker';
import { localFileSchema } from '@/storage/localFile';
import type { LocalFile } from '@/types/device';
import { codeOf } from '@/utils/failure';
import { useStudent } from './useAppState';
import { useDraft } from './useDraft';

const draftSchema = z.object({
  category: reasonCategorySchema.nullable(),
  text: z.string(),
  files: z.array(localFileSchema),
});
const EMPTY: z.infer<typeof draftSchema> = { category: null, text: '', files: [] };

export type FileSource = 'camera' | 'library' | 'document';

/** The reason being written, with its files. It survives leaving the screen and a restart. */
export function useExcuseDraft() {
  const studentId = useStudent().id;
  const { draft, change, clear } = useDraft('excuse', draftSchema, EMPTY);
  const [fileErrorCode, setFileErrorCode] = useState<string>();

  // Not a useAction: a browser's picker that is dismissed may never answer.
  async function attach(source: FileSource) {
    const room = MAX_FILES - (draft?.files.length ?? 0);
    setFileErrorCode(room > 0 ? undefined : 'too_many_files');
    if (room <= 0) return;
    try {
      const { files, refusal } = await (source === 'document'
        ? pickDocuments(studentId, { room })
        : pickPhoto(studentId, source));
      setFileErrorCode(refusal);
      await change((latest) => ({ ...latest, files: [...latest.files, ...files] }));
    } catch (error) {
      setFileErrorCode(codeOf(error));
    }
  }

  return {
    draft,
    attach,
    fileErrorCode,
    set: (values: Partial<typeof EMPTY>) => change((latest) => ({ ...latest, ...values })),
    async detach(file: LocalFile) {
      await change((latest) => ({
        ...latest,
        files: latest.files.filter(({ key }) => key !== file.key),
      }));
      await fileShelf.remove(file);
    },
    async send(scope: ExcuseScope) {
      if (!draft?.category) return;
      await queueExcuse({ ...scope, category: draft.category, text: draft.text }, draft.files);
      await clear();
    },
  };
}
