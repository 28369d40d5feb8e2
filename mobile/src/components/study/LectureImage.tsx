import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { loadLectureImage } from '@/services/lectureImages';
import { onFreshChance } from '@/services/presence';
import { AppText } from '../AppText';

const USUAL_SHAPE = 16 / 9;

export function LectureImage({ url, caption }: Readonly<{ url: string; caption: string }>) {
  const { t } = useTranslation();
  const [source, setSource] = useState<ImageSource>();
  const [failed, setFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);

  useEffect(() => {
    if (failed) return onFreshChance(() => setFailed(false));
    loadLectureImage(url).then(setSource, () => setFailed(true));
    return undefined;
  }, [url, failed]);

  return (
    <View className="gap-1">
      <View
        className="justify-center overflow-hidden rounded-row bg-surface"
        style={{ aspectRatio }}
      >
        {failed ? (
          <AppText size="small" tone="muted" className="p-4 text-center">
            {t('study.imageMissing')}
          </AppText>
        ) : (
          <Image
            testID="lecture-image"
            source={source}
            accessibilityLabel={caption || t('study.image')}
            contentFit="contain"
            style={{ flex: 1 }}
            onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
            onError={() => setFailed(true)}
          />
        )}
      </View>
      {caption ? (
        <AppText size="small" tone="muted" className="text-center" aria-hidden>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
