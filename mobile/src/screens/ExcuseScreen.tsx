import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isExplained, MAX_REASON_LENGTH, REASON_CATEGORIES } from '@portal/contract/attendance';
import { AppText } from '@/components/AppText';
import { ExcuseScopeField } from '@/components/attendance/ExcuseScopeField';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FileRow } from '@/components/FileRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useAttendance } from '@/hooks/useAttendance';
import { useExcuseDraft } from '@/hooks/useExcuseDraft';
import { useExcuseScope } from '@/hooks/useExcuseScope';

const FILE_SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'document', icon: 'document-outline' },
] as const;

export function ExcuseScreen() {
  const { t } = useTranslation();
  const { lesson, semester = '' } = useLocalSearchParams<{ lesson?: string; semester?: string }>();
  const { read } = useAttendance(semester);
  const choice = useExcuseScope(read.data, lesson);
  const { draft, set, attach, detach, fileErrorCode, send } = useExcuseDraft();
  const sending = useAction(send);
  const [tried, setTried] = useState(false);
  if (!draft) return <Screen title={t('attendance.explainAbsence')} />;

  const lack = [
    !choice.scope && choice.kind,
    !draft.category && ('category' as const),
    !isExplained(draft) && ('details' as const),
  ].find(Boolean);

  async function submit() {
    setTried(Boolean(lack));
    if (lack || !choice.scope || !(await sending.run(choice.scope))) return;
    if (lesson && router.canGoBack()) router.back();
    else router.replace(`/excuses?semester=${semester}`);
  }

  return (
    <Screen
      testID="excuse-screen"
      title={t('attendance.explainAbsence')}
      footer={
        <>
          {tried && lack ? (
            <AppText size="small" tone="bad" role="alert">
              {t(`attendance.lacks.${lack}`)}
            </AppText>
          ) : null}
          <ErrorBanner code={sending.errorCode} />
          <Button
            testID="send-excuse-button"
            label={t('attendance.send')}
            busy={sending.busy}
            onPress={submit}
          />
        </>
      }
    >
      <ExcuseScopeField choice={choice} />
      <SectionTitle>{t('attendance.reason')}</SectionTitle>
      <Chips
        testID="category"
        label={t('attendance.reason')}
        options={REASON_CATEGORIES.map((value) => ({
          value,
          label: t(`attendance.categories.${value}`),
        }))}
        value={draft.category}
        onChange={(category) => void set({ category })}
      />
      <TextField
        multiline
        testID="excuse-text"
        label={t('attendance.details')}
        maxLength={MAX_REASON_LENGTH}
        value={draft.text}
        onChangeText={(text) => void set({ text })}
      />
      <SectionTitle>{t('attendance.document')}</SectionTitle>
      {draft.files.map((file) => (
        <FileRow key={file.key} file={file} onRemove={() => void detach(file)} />
      ))}
      <ErrorBanner code={fileErrorCode} />
      <View className="flex-row flex-wrap gap-2">
        {FILE_SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            className="grow"
            icon={icon}
            testID={`attach-${source}`}
            label={t(`attendance.sources.${source}`)}
            onPress={() => attach(source)}
          />
        ))}
      </View>
      <AppText size="small" tone="muted">
        {t('attendance.documentHint')}
      </AppText>
    </Screen>
  );
}
