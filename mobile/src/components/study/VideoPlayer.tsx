import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { usePlaybackWatch } from '@/hooks/usePlaybackWatch';
import type { PlayerProps } from '@/types/study';

const WIDESCREEN = { width: '100%', aspectRatio: 16 / 9 } as const;
// A phone's default, but not a browser's.
const FULLSCREEN = { enable: true };

export default function VideoPlayer(props: PlayerProps) {
  const player = useVideoPlayer(props.source);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && props.onError());
  usePlaybackWatch(props, {
    isReady: () => player.status === 'readyToPlay',
    seek: (seconds) => (player.currentTime = seconds),
    read: () => ({
      positionSec: player.currentTime,
      durationSec: player.duration,
      playing: player.playing,
    }),
  });
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={FULLSCREEN}
      style={WIDESCREEN}
    />
  );
}
