import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaybackWatch } from '@/hooks/usePlaybackWatch';
import type { PlayerProps } from '@/types/study';
import { countdown } from '@/utils/countdown';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RoundButton } from '../RoundButton';
import { Scrubber } from './Scrubber';

const SKIP_SECONDS = 10;

export default function AudioPlayer(props: PlayerProps) {
  const { t } = useTranslation();
  const player = useAudioPlayer();
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const [position, length] = [Math.floor(currentTime || 0), Math.floor(duration || 0)];
  const { source, onError } = props;

  // Loaded only now that its status is heard: a quick load or failure would otherwise be missed.
  useEffect(() => player.replace(source), [player, source]);
  // An iPhone's silent switch would otherwise mute a lecture that the student chose to play.
  useEffect(() => void setAudioModeAsync({ playsInSilentMode: true }), []);
  useEffect(() => {
    if (error) onError();
  }, [error, onError]);
  usePlaybackWatch(props, {
    isReady: () => player.isLoaded,
    seek: (seconds) => player.seekTo(seconds),
    read: () => ({
      positionSec: player.currentTime,
      durationSec: player.duration,
      playing: player.playing,
    }),
  });

  const seek = (seconds: number) => player.seekTo(Math.max(0, Math.min(duration, seconds)));
  async function play() {
    if (position >= length) await player.seekTo(0);
    player.play();
  }

  return (
    <Card>
      <View className="flex-row">
        <Scrubber
          label={t('study.position')}
          value={position}
          min={0}
          max={Math.max(1, length)}
          onSlidingComplete={seek}
        />
      </View>
      <View className="flex-row justify-between">
        <AppText size="small" tone="muted" tabular testID="audio-position">
          {countdown(position)}
        </AppText>
        <AppText size="small" tone="muted" tabular testID="audio-length">
          {countdown(length)}
        </AppText>
      </View>
      <View className="flex-row items-center justify-center gap-6">
        <RoundButton
          icon="play-back"
          label={t('study.skipBack', { seconds: SKIP_SECONDS })}
          onPress={() => seek(player.currentTime - SKIP_SECONDS)}
        />
        <RoundButton
          testID="play-button"
          variant="floating"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'study.pause' : 'study.play')}
          onPress={playing ? () => player.pause() : play}
        />
        <RoundButton
          testID="skip-forward"
          icon="play-forward"
          label={t('study.skipForward', { seconds: SKIP_SECONDS })}
          onPress={() => seek(player.currentTime + SKIP_SECONDS)}
        />
      </View>
    </Card>
  );
}
