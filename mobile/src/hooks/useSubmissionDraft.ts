import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { pickDocuments } from '@/services/filePicker';
import { fileShelf } from '@/services/fileShelf';
import { discard } from '@/services/outbox';
import { keepPage, turnPage } from '@/services/pagePhotos';
import { queueSubmission, roomIn, SUBMISSION_KIND } from '@/services/submissions';
import { submissionDraftName, submissionDraftSchema } from '@/storage/submissionDraft';
import type { OutboxItem } from '@/store/outbox';
import type { PagePhoto, SubmissionDraft } from '@/types/assignments';
import type { LocalFile } from '@/types/device';
import { Failure } from '@/utils/failure';
import { useStudent } from './useAppState';
import { useDraft } from './useDraft';
import { useOutbox } from './useOutbox';

const EMPTY: SubmissionDraft = { text: '', files: [], pages: [] };

const without = <Item extends LocalFile>(files: Item[], { key }: LocalFile) =>
  files.filter((file) => file.key !== key);

function movedBy(pages: PagePhoto[], page: PagePhoto, step: number) {
  const others = without(pages, page);
  const place = Math.max(0, pages.findIndex(({ key }) => key === page.key) + step);
  return [...others.slice(0, place), page, ...others.slice(place)];
}

/** An assignment's draft and its edits. `refusedId` names a refused submission to take back. */
export function useSubmissionDraft(assignmentId: string, refusedId?: string) {
  const { t } = useTranslation();
  const studentId = useStudent().id;
  const { draft, change, clear } = useDraft(
    submissionDraftName(assignmentId),
    submissionDraftSchema,
    EMPTY,
  );
  const changePages = (edit: (pages: PagePhoto[]) => PagePhoto[]) =>
    change((old) => ({ ...old, pages: edit(old.pages) }));

  const takeBack = useEffectEvent(async ({ id, body, files }: OutboxItem) => {
    await change((old) => ({
      ...old,
      text: [body.text, old.text].filter(Boolean).join('\n\n'),
      files: [...files, ...old.files],
    }));
    await discard(id, { keepFiles: true });
  });
  const refused = useOutbox(SUBMISSION_KIND).find(
    ({ id, state }) => draft && id === refusedId && state === 'refused',
  );
  useEffect(() => {
    if (refused) takeBack(refused).catch(() => {});
  }, [refused]);

  if (!draft) return undefined;
  return {
    draft,
    setText: (text: string) => change((old) => ({ ...old, text })),
    async addFiles() {
      const { files, refusal } = await pickDocuments(studentId, { room: roomIn(draft) });
      await change((old) => ({ ...old, files: [...old.files, ...files] }));
      if (refusal) throw new Failure(refusal);
    },
    async addPage(photoUri: string) {
      const page = await keepPage(studentId, photoUri);
      await changePages((pages) => [...pages, page]);
    },
    movePage: (page: PagePhoto, step: number) => changePages((pages) => movedBy(pages, page, step)),
    async turnPage(page: PagePhoto) {
      const turned = await turnPage(studentId, page);
      await changePages((pages) => pages.map((each) => (each.key === page.key ? turned : each)));
      await fileShelf.remove(page);
    },
    /** A file or a page. */
    async remove(file: LocalFile) {
      await change((old) => ({
        ...old,
        files: without(old.files, file),
        pages: without(old.pages, file),
      }));
      await fileShelf.remove(file);
    },
    async submit() {
      const pdfName = `${t('assignments.pdfName', { count: draft.pages.length })}.pdf`;
      await queueSubmission(studentId, assignmentId, draft, pdfName);
      await clear();
      await Promise.all(draft.pages.map((page) => fileShelf.remove(page)));
    },
  };
}
export type DraftEditor = NonNullable<ReturnType<typeof useSubmissionDraft>>;
