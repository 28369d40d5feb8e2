import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useFileLink } from '@/hooks/useFileLink';
import { useLocalUri } from '@/hooks/useLocalUri';
import { openStoredFile } from '@/services/uploads';
import type { LocalFile } from '@/types/device';
import { Icon } from '../Icon';

type FrameProps = Readonly<{ uri: string | undefined; small?: boolean }>;

/** Of one size whatever it holds, so that the thread does not jump as images load. */
function Frame({ uri, small }: FrameProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-button bg-line ${small ? 'size-16' : 'mt-1 size-48'}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel={t('chat.photo')}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={28} tone="muted" />
      )}
    </View>
  );
}

export function UnsentImage({ file, small }: Readonly<{ file: LocalFile; small?: boolean }>) {
  return <Frame uri={useLocalUri(file)} small={small} />;
}

export function StoredImage({ url }: Readonly<{ url: string }>) {
  const { t } = useTranslation();
  const { link } = useFileLink(url);
  const opening = useAction(openStoredFile);
  return (
    <Pressable
      role="link"
      aria-label={t('chat.openPhoto')}
      onPress={() => opening.run(url)}
      className="active:opacity-70"
    >
      <Frame uri={link} />
    </Pressable>
  );
}
