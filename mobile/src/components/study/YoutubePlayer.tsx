import { useRef, useState } from 'react';
import { View } from 'react-native';
import YoutubeIframe, { type YoutubeIframeRef } from 'react-native-youtube-iframe';
import { usePlaybackWatch } from '@/hooks/usePlaybackWatch';
import { API_URL } from '@/services/transport';
import type { PlayerProps } from '@/types/study';

export default function YoutubePlayer(props: PlayerProps) {
  const player = useRef<YoutubeIframeRef>(null);
  const [height, setHeight] = useState(0);
  const [state, setState] = useState<string>();
  usePlaybackWatch(props, {
    isReady: () => state !== undefined,
    // The player is told its start when it is made.
    seek: () => {},
    read: async () => ({
      positionSec: (await player.current?.getCurrentTime()) ?? 0,
      durationSec: (await player.current?.getDuration()) ?? 0,
      playing: state === 'playing',
    }),
  });

  return (
    <View className="aspect-video" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <YoutubeIframe
        ref={player}
        videoId={props.source}
        height={height}
        // By default the library loads a page from its author's site. YouTube asks for a referrer.
        useLocalHTML
        baseUrlOverride={API_URL}
        initialPlayerParams={{ start: props.startSec }}
        onChangeState={setState}
        onError={props.onError}
      />
    </View>
  );
}
