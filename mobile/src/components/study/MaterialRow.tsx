import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Material } from '@portal/contract/study';
import { useProgress } from '@/hooks/useProgress';
import { countdown } from '@/utils/countdown';
import { dotted } from '@/utils/dotted';
import { ListRow } from '../ListRow';
import { StatusBadge } from '../StatusBadge';
import { useProgressText } from './MaterialFrame';

const ICONS = {
  lecture: 'book-outline',
  pdf: 'document-outline',
  video: 'videocam-outline',
  youtube: 'logo-youtube',
  audio: 'headset-outline',
} as const;

export function MaterialRow({ material }: Readonly<{ material: Material }>) {
  const { t } = useTranslation();
  const { id, kind, title, durationSec } = material;
  const progress = useProgress(material);
  const label = useProgressText(progress);
  const length = durationSec ? countdown(durationSec) : undefined;
  return (
    <ListRow
      testID={`material-${kind}-${id}`}
      icon={ICONS[kind]}
      title={title}
      detail={dotted([t(`study.kind.${kind}`), length])}
      onPress={() => router.push(`/material/${id}`)}
    >
      {label && (
        <StatusBadge
          label={label}
          icon={progress.finished ? 'checkmark-circle' : 'bookmark'}
          tone={progress.finished ? 'good' : 'info'}
        />
      )}
    </ListRow>
  );
}
