import { standingOf, submissionSchema } from '@portal/contract/assignments';
import { MAX_FILES } from '@portal/contract/uploads';
import { store } from '@/store';
import { amendCopy } from '@/store/copies';
import { assignmentRead, assignmentsRead } from '@/store/reads/assignments';
import type { SubmissionDraft } from '@/types/assignments';
import { Failure } from '@/utils/failure';
import { clock } from './clock';
import { admitFiles } from './filePicker';
import { fileShelf } from './fileShelf';
import { enqueue, type KindHandling } from './outbox';
import { makePdf } from './pdfMaker';

export const SUBMISSION_KIND = 'submission';
export const submissionLane = (assignmentId: string) => `${SUBMISSION_KIND} ${assignmentId}`;

/** How many more files a draft may take. Its pages count as one. */
export const roomIn = ({ files, pages }: SubmissionDraft): number =>
  MAX_FILES - files.length - Math.min(1, pages.length);

async function bindPages(studentId: string, { pages }: SubmissionDraft, name: string) {
  if (pages.length === 0) return [];
  const uri = await makePdf(pages).catch(() => Promise.reject(new Failure('pdf_failed')));
  const { files, refusal } = await admitFiles(studentId, [{ uri, name, mime: 'application/pdf' }]);
  if (refusal) throw new Failure(refusal);
  return files;
}

/** Puts a draft in the outbox, with its pages as one PDF. If this fails, the draft is intact. */
export async function queueSubmission(
  studentId: string,
  assignmentId: string,
  draft: SubmissionDraft,
  pdfName: string,
): Promise<void> {
  if (roomIn(draft) < 0) throw new Failure('too_many_files');
  const pdf = await bindPages(studentId, draft, pdfName);
  await enqueue({
    kind: SUBMISSION_KIND,
    lane: submissionLane(assignmentId),
    method: 'POST',
    path: `${assignmentRead(assignmentId).path}/submissions`,
    body: { text: draft.text },
    files: [...pdf, ...draft.files],
    topics: ['assignments'],
  }).catch(async (error: unknown) => {
    await Promise.all(pdf.map((file) => fileShelf.remove(file)));
    throw error;
  });
}

/** The copies follow the server's word at once, so that reminders stop even if the signal goes. */
export const submissionHandling: KindHandling = {
  async onSent(_item, reply) {
    const submission = submissionSchema.parse(reply);
    const { id, assignmentId } = submission;
    const standing = (assignment: { deadline: string }) =>
      standingOf(assignment, submission, clock.now());
    await store.dispatch(
      amendCopy(assignmentRead(assignmentId), (copy) =>
        copy.submissions.some((each) => each.id === id)
          ? copy
          : { ...copy, ...standing(copy), submissions: [submission, ...copy.submissions] },
      ),
    );
    await store.dispatch(
      amendCopy(assignmentsRead, ({ assignments }) => ({
        assignments: assignments.map((each) =>
          each.id === assignmentId ? { ...each, ...standing(each) } : each,
        ),
      })),
    );
  },
};
