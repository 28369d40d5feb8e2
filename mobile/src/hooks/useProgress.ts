import { useCallback, useEffect, useRef, useState } from 'react';
import { progressSchema, type Material, type Progress } from '@portal/contract/study';
import { SECOND, toIso } from '@portal/contract/time';
import { clock } from '@/services/clock';
import { foreground } from '@/services/presence';
import { PROGRESS_KIND, progressSlotOf, queueProgress } from '@/services/progressOutbox';
import { codeOf } from '@/utils/failure';
import { laterProgress, type Place } from '@/utils/study';
import { useOutbox } from './useOutbox';

const SAVE_AT_REST = SECOND / 2;
const SAVE_WHILE_PLAYING = 5 * SECOND;

/** A material's progress, with what the phone has yet to send. */
export function useProgress(material: Material): Progress {
  const unsent = useOutbox(PROGRESS_KIND).find(({ slot }) => slot === progressSlotOf(material.id));
  return laterProgress(material, progressSchema.safeParse(unsent?.body).data);
}

export type ReportPlace = (place: Place, playing?: boolean) => void;

/** Where a material opens, and the way to tell where the student has got to. */
export function useSavedPlace(material: Material) {
  const { id } = material;
  const progress = useProgress(material);
  const [errorCode, setErrorCode] = useState<string>();
  const [state] = useState(() => ({ latest: progress, saved: progress }));
  const timer = useRef<{ id: ReturnType<typeof setTimeout>; delay: number }>(undefined);

  const save = useCallback(() => {
    clearTimeout(timer.current?.id);
    timer.current = undefined;
    const { latest, saved } = state;
    if (latest === saved) return;
    state.saved = latest;
    queueProgress(id, latest, latest.finished && !saved.finished).then(
      () => setErrorCode(undefined),
      (error: unknown) => setErrorCode(codeOf(error)),
    );
  }, [id, state]);

  useEffect(() => {
    const stop = foreground.subscribe(save);
    return () => {
      stop();
      save();
    };
  }, [save]);

  const report = useCallback<ReportPlace>(
    (place, playing = false) => {
      const { latest } = state;
      const next = { ...latest, ...place, finished: latest.finished || place.finished };
      // Merely opening a material must not outdate a place saved on another device.
      const moved = (['positionSec', 'pagePos', 'finished'] as const).some(
        (field) => next[field] !== latest[field],
      );
      if (moved) state.latest = { ...next, savedAt: toIso(clock.now()) };
      const delay = playing ? SAVE_WHILE_PLAYING : SAVE_AT_REST;
      if (state.latest === state.saved || (timer.current && timer.current.delay <= delay)) return;
      clearTimeout(timer.current?.id);
      timer.current = { id: setTimeout(save, delay), delay };
    },
    [save, state],
  );

  /** Read it when a viewer starts, and again if it has to start afresh. */
  const currentPlace = useCallback(() => state.latest, [state]);

  /** Takes over a place that another device has saved since, if there is one. */
  function takeLaterPlace(): Progress | undefined {
    if ((progress.savedAt ?? '') <= (state.latest.savedAt ?? '')) return undefined;
    const moved = progress.pagePos !== state.latest.pagePos;
    Object.assign(state, { latest: progress, saved: progress });
    return moved ? progress : undefined;
  }

  return { progress, currentPlace, takeLaterPlace, report, errorCode };
}
export type SavedPlace = ReturnType<typeof useSavedPlace>;
