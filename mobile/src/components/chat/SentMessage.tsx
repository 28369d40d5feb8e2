import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@portal/contract/chat';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from '../AppText';
import { Bubble } from './Bubble';
import { StoredImage } from './MessageImage';

type SentMessageProps = Readonly<{ message: Message; previous: Message | undefined }>;

export function SentMessage({ message, previous }: SentMessageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fromStudent, text, imageUrl, sentAt } = message;
  const day = format.dayOf(sentAt);
  const time = format.time(sentAt);
  return (
    <View className="gap-2 pt-2">
      {(!previous || format.dayOf(previous.sentAt) !== day) && (
        <AppText size="caption" tone="muted" className="text-center">
          {format.dayTitle(day)}
        </AppText>
      )}
      <Bubble
        own={fromStudent}
        text={text}
        image={imageUrl ? <StoredImage url={imageUrl} /> : null}
        note={fromStudent ? `${time} · ${t('chat.states.sent')}` : time}
        icon={fromStudent ? 'checkmark' : undefined}
      />
    </View>
  );
}
