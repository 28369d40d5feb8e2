import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useUnsentExcuseFor } from '@/hooks/useUnsentExcuses';
import type { UnsentExcuse } from '@/services/excuses';
import { type LessonRow } from '@/utils/attendance/rows';
import { reasonText, statusOf, statusOfRow } from '@/utils/attendance/wording';
import { dotted } from '@/utils/dotted';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { BadgedTitle } from './BadgedTitle';

type MarkCardProps = Readonly<{ row: LessonRow; semester: number }>;

/** The reason that the student has given and nobody has decided on, else the one on record. */
function reasonOf(t: TFunction, row: LessonRow, unsent: UnsentExcuse | undefined) {
  const { excuse, state } = row;
  const given = unsent ?? (state === 'waiting' ? excuse : undefined);
  const files = unsent?.item.files ?? (excuse?.state === 'rejected' ? [] : (excuse?.files ?? []));
  const reason = given
    ? reasonText(t, given.category, given.text)
    : reasonText(t, row.reasonCategory, row.reason);
  const rejected = !given && state === 'unexcused' && excuse?.state === 'rejected';
  const rejection = rejected && dotted([t('attendance.reasonRejected'), excuse.comment]);
  const isUnexplained = !reason && !rejection && row.status === 'absent';
  return {
    text: isUnexplained ? t('attendance.noReason') : dotted([reason, ...files.map((f) => f.name)]),
    hasFiles: files.length > 0,
    rejection,
  };
}

/** One past lesson of a subject: its mark, its reason, and the way to give one. */
export function MarkCard({ row, semester }: MarkCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.dayOf(row.start);
  const queued = useUnsentExcuseFor(row);
  const { text, hasFiles, rejection } = reasonOf(t, row, queued);
  const detail = dotted([
    format.time(row.start),
    t(`timetable.types.${row.type}`),
    row.status === 'absent' && t('common.hours', { count: row.hours }),
  ]);
  return (
    <Card testID="attendance-row" className="gap-3">
      <BadgedTitle
        title={format.dayTitle(day)}
        detail={detail}
        status={queued ? statusOf(t, 'unsent') : statusOfRow(t, row)}
      />
      {row.status && (text || rejection) ? (
        <View className="flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
          {hasFiles && <Icon name="attach" size={18} tone="muted" />}
          <View className="min-w-28 flex-1">
            {text ? <AppText size="small">{text}</AppText> : null}
            {rejection ? (
              <AppText size="small" tone="bad">
                {rejection}
              </AppText>
            ) : null}
          </View>
          {row.state === 'unexcused' && !queued && (
            <Button
              testID="explain-button"
              label={t('attendance.giveReason')}
              onPress={() => router.push(`/excuse?lesson=${row.lessonId}&semester=${semester}`)}
            />
          )}
        </View>
      ) : null}
    </Card>
  );
}
