import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { TABS } from '@/constants/navigation';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';

/** Five labels need this much width at ordinary text size. With less, only the chosen one shows. */
const WIDTH_FOR_ALL_LABELS = 356;

export function FloatingTabBar({ state, navigation, insets }: Readonly<BottomTabBarProps>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const unread = useUnreadCounts();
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
        {TABS.filter(({ route }) => state.routeNames.includes(route)).map(
          ({ route, name, icon }) => {
            const chosen = state.routes[state.index]?.name === route;
            const label = t(`navigation.${name}`);
            return (
              <Pressable
                key={route}
                role="tab"
                aria-selected={chosen}
                aria-label={label}
                testID={`tab-${name}`}
                onPress={() => navigation.navigate(route)}
                className={`min-h-13 min-w-12 grow items-center justify-center gap-0.5 rounded-full active:opacity-70 ${chosen ? 'bg-brand-shade px-2' : ''}`}
              >
                <View>
                  <Icon name={chosen ? icon : `${icon}-outline`} size={21} tone="on-brand" />
                  {name === 'more' && (
                    <View className="absolute -top-1.5 left-2">
                      <CountBadge onBrand count={unread.notifications + unread.chat} />
                    </View>
                  )}
                </View>
                {(roomy || chosen) && (
                  <AppText
                    size="caption"
                    tone="on-brand"
                    strong={chosen}
                    maxFontSizeMultiplier={1.3}
                  >
                    {label}
                  </AppText>
                )}
              </Pressable>
            );
          },
        )}
      </View>
    </View>
  );
}
