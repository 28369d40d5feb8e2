import { useEffect, useEffectEvent } from 'react';
import { SECOND } from '@portal/contract/time';
import type { Playback, PlayerProps } from '@/types/study';

const LOOK_EVERY = SECOND / 4;

interface WatchedPlayer {
  isReady(): boolean;
  seek(seconds: number): unknown;
  read(): Playback | Promise<Playback>;
}

/**
 * Moves a player to the saved second once it is ready, then reports where it is. It polls, since
 * the players differ in which seeks and stops they announce.
 */
export function usePlaybackWatch({ startSec, onPlayback }: PlayerProps, player: WatchedPlayer) {
  const resume = useEffectEvent(async () => {
    if (!player.isReady()) return false;
    if (startSec > 0) await player.seek(startSec);
    return true;
  });
  const look = useEffectEvent(async () => {
    const playback = await player.read();
    // A player that is still seeking reads zero, which must not replace the saved place.
    if (playback.positionSec > 0) onPlayback(playback);
  });

  useEffect(() => {
    let resumed = false;
    const timer = setInterval(async () => {
      if (resumed) await look();
      else resumed = await resume();
    }, LOOK_EVERY);
    return () => clearInterval(timer);
  }, []);
}
