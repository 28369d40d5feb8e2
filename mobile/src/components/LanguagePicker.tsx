import { useTranslation } from 'react-i18next';
import { LOCALES } from '@portal/contract/common';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useAppState } from '@/hooks/useAppState';
import { changeSettings, selectLocale } from '@/services/preferences';
import { Chips } from './Chips';

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker() {
  const { t } = useTranslation();
  return (
    <Chips
      testID="language"
      label={t('signIn.language')}
      options={OPTIONS}
      value={useAppState(selectLocale)}
      onChange={(locale) => changeSettings({ locale })}
    />
  );
}
