import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorBanner } from './ErrorBanner';

type RemoveButtonProps = Readonly<{
  label: string;
  question: string;
  consequence?: string;
  remove: () => Promise<void>;
  testID?: string;
}>;

/** Asks before it removes something of the student's, and shows why if it could not. */
export function RemoveButton({ label, question, consequence, remove, testID }: RemoveButtonProps) {
  const [asking, setAsking] = useState(false);
  const action = useAction(remove);
  return (
    <>
      <ErrorBanner code={action.errorCode} />
      <Button
        testID={testID}
        variant="danger"
        label={label}
        busy={action.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        open={asking}
        title={question}
        message={consequence}
        confirmLabel={label}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void action.run();
        }}
      />
    </>
  );
}
