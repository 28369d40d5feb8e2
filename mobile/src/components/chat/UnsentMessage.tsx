import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { discard, retry } from '@/services/outbox';
import type { OutboxItem } from '@/store/outbox';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Bubble } from './Bubble';
import { UnsentImage } from './MessageImage';

export function UnsentMessage({ item }: Readonly<{ item: OutboxItem }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction((act: typeof retry) => act(item.id));
  const { state, body, files, errorCode = 'unknown' } = item;
  const failed = state === 'failed' || state === 'refused';
  return (
    <View className="pt-2">
      <Bubble
        own
        text={String(body.text)}
        image={files[0] && <UnsentImage file={files[0]} />}
        note={t(failed ? 'chat.states.failed' : 'chat.states.sending')}
        icon={failed ? 'alert-circle' : 'time-outline'}
      />
      {failed && (
        <View className="flex-row flex-wrap items-center justify-end">
          <AppText size="small" tone="bad" role="alert" className="shrink">
            {format.error(errorCode)}
          </AppText>
          {state === 'refused' && (
            <Button variant="text" label={t('common.remove')} onPress={() => action.run(discard)} />
          )}
          <Button variant="text" label={t('common.retry')} onPress={() => action.run(retry)} />
        </View>
      )}
    </View>
  );
}
