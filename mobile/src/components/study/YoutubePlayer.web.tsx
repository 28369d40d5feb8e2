import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';
import { SECOND } from '@portal/contract/time';
import type { PlayerProps } from '@/types/study';

const YOUTUBE = 'https://www.youtube-nocookie.com';
const PLAYING = 1;
const FRAME_STYLE = { width: '100%', aspectRatio: '16 / 9', border: 0 };

const infoSchema = z
  .object({ currentTime: z.number(), duration: z.number(), playerState: z.number() })
  .partial();
const messageSchema = z.object({ event: z.string(), info: infoSchema.catch({}) });

/** Talks to the embedded player by messages: YouTube's script, run in this page, could read its tokens. */
export default function YoutubePlayer({
  source,
  title,
  startSec,
  onPlayback,
  onError,
}: PlayerProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [query] = useState(
    () =>
      new URLSearchParams({
        enablejsapi: '1',
        autoplay: '1',
        start: String(startSec),
        origin: location.origin,
      }),
  );
  const played = useEffectEvent(onPlayback);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const known = { currentTime: 0, duration: 0, playerState: -1 };
    // The player says nothing until it has heard this.
    const greet = () =>
      frame.current?.contentWindow?.postMessage(JSON.stringify({ event: 'listening' }), YOUTUBE);
    const greeting = setInterval(greet, SECOND / 2);

    function hear({ origin, source: sender, data }: MessageEvent<string>) {
      if (origin !== YOUTUBE || sender !== frame.current?.contentWindow) return;
      clearInterval(greeting);
      const message = messageSchema.safeParse(JSON.parse(data)).data;
      if (message?.event === 'onError') return failed();
      const { currentTime, duration, playerState } = Object.assign(known, message?.info);
      if (currentTime === 0) return;
      played({ positionSec: currentTime, durationSec: duration, playing: playerState === PLAYING });
    }
    addEventListener('message', hear);
    return () => {
      clearInterval(greeting);
      removeEventListener('message', hear);
    };
  }, []);

  return (
    <iframe
      ref={frame}
      title={title}
      src={`${YOUTUBE}/embed/${source}?${query}`}
      allow="autoplay; encrypted-media; fullscreen"
      referrerPolicy="strict-origin"
      style={FRAME_STYLE}
    />
  );
}
