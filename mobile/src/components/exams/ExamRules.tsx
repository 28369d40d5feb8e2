import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exam } from '@portal/contract/exams';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionTitle } from '../SectionTitle';

const ICONS = {
  paper: 'id-card-outline',
  opens: 'time-outline',
  mock: 'time-outline',
  face: 'scan-outline',
  rechecks: 'repeat-outline',
  screen: 'eye-off-outline',
  frames: 'images-outline',
} as const;

export function ExamRules({ exam }: Readonly<{ exam: Exam }>) {
  const { t } = useTranslation();
  const rules = exam.isOnline
    ? ([exam.isMock ? 'mock' : 'opens', 'face', 'rechecks', 'screen', 'frames'] as const)
    : (['paper'] as const);
  return (
    <>
      <SectionTitle>{t('exams.rulesTitle')}</SectionTitle>
      <Card className="gap-3">
        {rules.map((rule) => (
          <View key={rule} className="flex-row gap-3">
            <Icon name={ICONS[rule]} tone="accent" />
            <AppText size="small" className="flex-1">
              {t(`exams.rules.${rule}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}
