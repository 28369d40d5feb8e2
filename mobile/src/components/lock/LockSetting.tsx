import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { useAction } from '@/hooks/useAction';
import { useSetting } from '@/hooks/useAppState';
import { useBiometrics } from '@/hooks/useBiometrics';
import { appLock } from '@/services/appLock';
import { biometrics } from '@/services/biometrics';
import { changeSettings } from '@/services/preferences';
import { ListRow } from '../ListRow';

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

  return (
    <ListRow
      title={t('lock.setting')}
      detail={t(hasSensor ? 'lock.withBiometrics' : 'lock.withPassword')}
      trailing={
        <Switch
          testID="lock-switch"
          aria-label={t('lock.setting')}
          value={enabled}
          onValueChange={(on) => void toggle.run(on)}
        />
      }
    />
  );
}
