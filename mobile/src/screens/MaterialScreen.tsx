import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenMaterial } from '@portal/contract/study';
import { SECOND } from '@portal/contract/time';
import { Screen } from '@/components/Screen';
import { LectureReader } from '@/components/study/LectureReader';
import { MediaViewer } from '@/components/study/MediaViewer';
import { PdfViewer } from '@/components/study/PdfViewer';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useSavedPlace } from '@/hooks/useProgress';
import { materialRead } from '@/store/reads/study';

/** Another device may hold a later place, which is worth this much waiting on a slow network. */
const WAIT_FOR_PLACE = 2 * SECOND;

const VIEWERS = {
  lecture: LectureReader,
  pdf: PdfViewer,
  video: MediaViewer,
  youtube: MediaViewer,
  audio: MediaViewer,
};

function Opened({ material }: Readonly<{ material: OpenMaterial }>) {
  const Viewer = VIEWERS[material.kind];
  return <Viewer material={material} place={useSavedPlace(material)} />;
}

export function MaterialScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useCachedRead(materialRead(id));
  const [askedFor, setAskedFor] = useState<string>();
  const refresh = useEffectEvent(read.refresh);
  useEffect(() => {
    const asked = () => setAskedFor(id);
    const timer = setTimeout(asked, WAIT_FOR_PLACE);
    refresh().then(asked, asked);
    return () => clearTimeout(timer);
  }, [id]);

  // A lecture opens from its copy at once, and moves if a later place arrives.
  const ready = askedFor === id || read.data?.kind === 'lecture';
  if (read.data && ready) return <Opened key={id} material={read.data} />;
  return (
    <Screen
      title={read.data?.title ?? t('study.material')}
      read={{ ...read, data: undefined, errorCode: read.data ? undefined : read.errorCode }}
    />
  );
}
