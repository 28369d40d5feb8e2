import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useSetting } from '@/hooks/useAppState';
import { useBiometrics } from '@/hooks/useBiometrics';
import { appLock } from '@/services/appLock';
import { biometrics } from '@/services/biometrics';
import { changeSettings } from '@/services/preferences';
import { Chips } from '../Chips';
import { SettingCard } from '../settings/SettingCard';

export function LockSetting() {
  const { t } = useTranslation();
  const enabled = useSetting('lockEnabled');
  const recognise = useBiometrics();
  const [hasSensor, setHasSensor] = useState(true);
  useEffect(() => void biometrics.isSetUp().then(setHasSensor), []);

  const toggle = useAction(async (lockEnabled: boolean) => {
    // The sensor is tried first, so that nobody turns on a lock that they cannot open.
    const outcome = lockEnabled && hasSensor ? await recognise() : undefined;
    if (outcome === 'failed' || outcome === 'dismissed') return;
    if (outcome === 'password') setHasSensor(false);
    appLock.open();
    changeSettings({ lockEnabled });
  });

  const title = t('lock.setting');
  return (
    <SettingCard title={title} hint={t(hasSensor ? 'lock.withBiometrics' : 'lock.withPassword')}>
      <Chips
        testID="lock"
        label={title}
        options={[
          { value: false, label: t('lock.off') },
          { value: true, label: t('lock.on') },
        ]}
        value={enabled}
        onChange={(wanted) => void (wanted !== enabled && toggle.run(wanted))}
      />
    </SettingCard>
  );
}
