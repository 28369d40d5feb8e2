import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@portal/contract/chat';
import { Button } from '@/components/Button';
import { Composer } from '@/components/chat/Composer';
import { SentMessage } from '@/components/chat/SentMessage';
import { UnsentMessage } from '@/components/chat/UnsentMessage';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ReadStatus } from '@/components/ReadStatus';
import { RestsWhenCovered } from '@/components/RestsWhenCovered';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useConversation } from '@/hooks/useConversation';
import { useDrawAhead } from '@/hooks/useDrawAhead';
import { useScrolling } from '@/hooks/useScrolling';
import type { OutboxItem } from '@/store/outbox';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function Thread({ id }: Readonly<{ id: string }>) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Message | OutboxItem>>(null);
  const { read, messages, unsent, errorCode, loadEarlier } = useConversation(id);
  const scrolling = useScrolling(false, undefined);
  const rows = [...messages, ...unsent];
  const drawAhead = useDrawAhead(rows.length > 0);
  return (
    <ScreenFrame
      testID="thread-screen"
      title={read.data?.thread.teacherName ?? t('navigation.chat')}
      footer={read.data && <Composer threadId={id} onSend={() => list.current?.scrollToEnd()} />}
    >
      <View className="gap-2 px-4">
        <ReadStatus read={read} />
        <ErrorBanner code={errorCode} onRetry={loadEarlier} />
        {read.data && rows.length === 0 && (
          <EmptyState
            icon="chatbubble-outline"
            title={t('chat.noMessages')}
            hint={t('chat.writeFirst')}
          />
        )}
      </View>
      {rows.length > 0 && (
        <RestsWhenCovered>
          <FlashList
            {...scrolling}
            {...drawAhead}
            ref={list}
            tabIndex={0}
            data={rows}
            keyExtractor={(row) => ('seq' in row && row.fromStudent && row.clientId) || row.id}
            maintainVisibleContentPosition={FOLLOW_THE_END}
            renderItem={({ item, index }) =>
              'seq' in item ? (
                <SentMessage message={item} previous={messages[index - 1]} />
              ) : (
                <UnsentMessage item={item} />
              )
            }
            ListHeaderComponent={
              loadEarlier && (
                <Button variant="text" label={t('chat.earlier')} onPress={loadEarlier} />
              )
            }
          />
        </RestsWhenCovered>
      )}
    </ScreenFrame>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} id={id} />;
}
