import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptsWork, newSubmissionSchema } from '@portal/contract/assignments';
import { DraftFields } from '@/components/assignments/DraftFields';
import { LatenessBanner } from '@/components/assignments/LatenessBanner';
import { PageShoot } from '@/components/assignments/PageShoot';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useNow } from '@/hooks/useNow';
import { useSubmissionDraft } from '@/hooks/useSubmissionDraft';
import { assignmentRead } from '@/store/reads/assignments';
import type { SubmissionDraft } from '@/types/assignments';

/** The server's own rule, with any one file standing for those that are yet to be uploaded. */
const isSendable = ({ text, files, pages }: SubmissionDraft) =>
  newSubmissionSchema.safeParse({
    text,
    files: [...files, ...pages].slice(0, 1).map(({ key }) => key),
  }).success;

export function SubmissionScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { id, refused } = useLocalSearchParams<{ id: string; refused?: string }>();
  const read = useCachedRead(assignmentRead(id));
  const assignment = read.data;
  const editor = useSubmissionDraft(id, refused);
  const [shooting, setShooting] = useState(false);
  const action = useAction((step: () => unknown) => step());

  if (editor && shooting) return <PageShoot editor={editor} onDone={() => setShooting(false)} />;
  return (
    <Screen
      testID="submission-screen"
      title={t('assignments.yourWork')}
      subtitle={assignment?.title}
      read={read}
      footer={
        editor &&
        assignment && (
          <>
            <ErrorBanner code={action.errorCode} />
            <Button
              testID="submit-work"
              label={t('assignments.submit')}
              busy={action.busy}
              disabled={!isSendable(editor.draft) || !acceptsWork(assignment, now)}
              onPress={async () => {
                if (await action.run(editor.submit)) router.dismissTo(`/assignment/${id}`);
              }}
            />
          </>
        )
      }
    >
      {assignment && <LatenessBanner assignment={assignment} now={now} />}
      {editor && (
        <DraftFields
          editor={editor}
          busy={action.busy}
          run={action.run}
          onCamera={() => setShooting(true)}
        />
      )}
    </Screen>
  );
}
