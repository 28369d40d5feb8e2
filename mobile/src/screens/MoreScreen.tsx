import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { MORE_ENTRIES } from '@/constants/navigation';
import { useStudent } from '@/hooks/useAppState';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';

export function MoreScreen() {
  const { t } = useTranslation();
  const { fullName, group } = useStudent();
  const unread: Record<string, number> = useUnreadCounts();
  return (
    <Screen tab title={t('navigation.more')} subtitle={`${fullName} · ${group}`}>
      {MORE_ENTRIES.map(({ href, name, icon }) => (
        <ListRow
          key={name}
          testID={`more-${name}`}
          icon={icon}
          title={t(`navigation.${name}`)}
          trailing={<CountBadge count={unread[name] ?? 0} />}
          onPress={() => router.push(href)}
        />
      ))}
    </Screen>
  );
}
