import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { TABS } from '@/constants/navigation';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';

/** Five labels need this much width at ordinary text size. With less, only the chosen one shows. */
const WIDTH_FOR_ALL_LABELS = 356;

const UnreadBadge = memo(function UnreadBadge() {
  const unread = useUnreadCounts();
  return (
    <View className="absolute -top-1.5 left-2">
      <CountBadge onBrand count={unread.notifications + unread.chat} />
    </View>
  );
});

type TabProps = Readonly<
  (typeof TABS)[number] &
    Pick<BottomTabBarProps, 'navigation'> & { chosen: boolean; roomy: boolean }
>;

const Tab = memo(function Tab({ route, name, icon, navigation, chosen, roomy }: TabProps) {
  const { t } = useTranslation();
  const label = t(`navigation.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={chosen}
      aria-label={label}
      testID={`tab-${name}`}
      onPress={() => navigation.navigate(route)}
      className={`min-h-13 min-w-12 grow items-center justify-center gap-0.5 rounded-full active:opacity-70 ${chosen ? 'bg-brand-shade px-2' : ''}`}
    >
      <View>
        <Icon name={chosen ? icon : `${icon}-outline`} size={21} tone="on-brand" />
        {name === 'more' && <UnreadBadge />}
      </View>
      {(roomy || chosen) && (
        <AppText size="caption" tone="on-brand" strong={chosen} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
});

export function FloatingTabBar({ state, navigation, insets }: Readonly<BottomTabBarProps>) {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= WIDTH_FOR_ALL_LABELS;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-2"
      style={{ bottom: insets.bottom + 12 }}
    >
      <View
        role="tablist"
        className="w-full max-w-md flex-row rounded-full bg-brand p-1.5 shadow-floating"
      >
        {TABS.filter(({ route }) => state.routeNames.includes(route)).map((tab) => (
          <Tab
            key={tab.route}
            {...tab}
            navigation={navigation}
            chosen={state.routes[state.index]?.name === tab.route}
            roomy={roomy}
          />
        ))}
      </View>
    </View>
  );
}
