import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { openStoredFile } from '@/services/uploads';
import { AppText } from './AppText';
import { ErrorBanner } from './ErrorBanner';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

type FileRowProps = Readonly<{
  /** With a `url` it is on the server, and a tap opens it. */
  file: { name: string; sizeBytes: number; url?: string };
  onRemove?: () => void;
}>;

export function FileRow({ file: { name, sizeBytes, url }, onRemove }: FileRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const opening = useAction(openStoredFile);
  return (
    <View testID="file-row">
      <View className="flex-row items-center">
        <Pressable
          role={url ? 'link' : undefined}
          disabled={!url}
          onPress={() => url && opening.run(url)}
          className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <Icon name="attach" tone={url ? 'accent' : 'muted'} />
          <AppText size="small" tone={url ? 'accent' : 'text'} className="flex-1">
            {name}
          </AppText>
          <AppText size="caption" tone="muted">
            {format.fileSize(sizeBytes)}
          </AppText>
        </Pressable>
        {onRemove && (
          <RoundButton icon="close" label={t('common.removeFile', { name })} onPress={onRemove} />
        )}
      </View>
      <ErrorBanner code={opening.errorCode} />
    </View>
  );
}
