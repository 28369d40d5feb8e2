import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useLock } from '@/hooks/useLock';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** A dialog has a window of its own, so what must lie above a screen is drawn again in it. */
export const DialogOverlay = createContext<ReactNode>(null);

type ConfirmDialogProps = Readonly<{
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}>;

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { open, title, message, confirmLabel, destructive, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { concealed } = useLock();
  return (
    <Modal visible={open && !concealed} transparent aria-label={title} onRequestClose={onCancel}>
      <View className="flex-1 bg-black/60">
        <ScrollView contentContainerClassName="grow items-center justify-center p-6">
          <Card testID="confirm-dialog" className="w-full max-w-96">
            <AppText size="title" role="heading">
              {title}
            </AppText>
            {message ? <AppText className="pb-2">{message}</AppText> : null}
            <Button
              testID="confirm-button"
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
            />
            <Button
              testID="cancel-button"
              variant="text"
              label={t('common.cancel')}
              onPress={onCancel}
            />
          </Card>
        </ScrollView>
        {use(DialogOverlay)}
      </View>
    </Modal>
  );
}
