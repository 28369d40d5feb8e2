import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { youtubeIdOf } from '@portal/contract/study';
import type { Playback } from '@/types/study';
import { placeInPlayback } from '@/utils/study';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loadable } from './Loadable';
import { MaterialFrame, type ViewerProps } from './MaterialFrame';

const PLAYERS = {
  video: lazy(() => import('./VideoPlayer')),
  audio: lazy(() => import('./AudioPlayer')),
  youtube: lazy(() => import('./YoutubePlayer')),
};

export function MediaViewer({ material, place }: ViewerProps) {
  const { t } = useTranslation();
  const { kind, url, title } = material;
  const Player = PLAYERS[kind as keyof typeof PLAYERS];
  const youtubeId = kind === 'youtube' ? youtubeIdOf(url) : undefined;
  // Nothing is asked of YouTube until the student chooses to watch.
  const [wanted, setWanted] = useState(!youtubeId);
  const onPlayback = (now: Playback) => place.report(placeInPlayback(now), now.playing);

  return (
    <MaterialFrame material={material} place={place}>
      {wanted ? (
        <Loadable url={youtubeId ? undefined : url}>
          {(link, onError) => (
            <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
              <Player
                {...{ title, onPlayback, onError }}
                source={youtubeId ?? link}
                startSec={place.currentPlace().positionSec}
              />
              <AppText size="small" tone="muted">
                {t('study.resumeHint')}
              </AppText>
            </ScrollView>
          )}
        </Loadable>
      ) : (
        <ScrollView contentContainerClassName="px-4 pb-4">
          <EmptyState icon="logo-youtube" title={t('study.onYoutube')} hint={t('study.resumeHint')}>
            <Button
              testID="play-button"
              icon="play"
              label={t('study.watch')}
              onPress={() => setWanted(true)}
            />
          </EmptyState>
        </ScrollView>
      )}
    </MaterialFrame>
  );
}
