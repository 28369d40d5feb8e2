import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CODE_LIFETIME, idCodeAt } from '@portal/contract/idCode';
import type { IdCard } from '@portal/contract/studentId';
import { SECOND } from '@portal/contract/time';
import { useNow } from '@/hooks/useNow';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const CODE_SIZE = 240;
const QUIET_ZONE = 26;

function Countdown() {
  const { t } = useTranslation();
  const left = CODE_LIFETIME - (useNow(SECOND) % CODE_LIFETIME);
  const text = t('studentId.renewsIn', { seconds: left / SECOND });
  return (
    <View className="gap-2 self-center" style={{ width: CODE_SIZE }}>
      <ProgressBar share={left / CODE_LIFETIME} label={text} />
      <AppText size="small" tone="muted" tabular aria-hidden className="text-center">
        {text}
      </AppText>
    </View>
  );
}

/** The code is black on white in either theme, as scanners need. */
export default function LiveCode({ card }: Readonly<{ card: IdCard }>) {
  const { t } = useTranslation();
  const minute = useNow(CODE_LIFETIME);
  const code = useMemo(() => idCodeAt(card, minute), [card, minute]);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('studentId.code')}
        testID="id-code"
        className="self-center overflow-hidden rounded-row"
      >
        <QRCode value={code} size={CODE_SIZE} quietZone={QUIET_ZONE} />
      </View>
      <Countdown />
    </>
  );
}
