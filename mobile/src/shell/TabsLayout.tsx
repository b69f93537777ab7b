import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnreadCount } from '@/features/chat';
import { useUnreadNotices } from '@/features/notices';
import { colors, sizes, space, TIGHT_TEXT_SCALE } from '@/shared/tokens';
import { CountBadge, Icon, Tappable, Text } from '@/shared/ui';
import { screenLayout } from './screenLayout';

const TABS = [
  { name: 'index', icon: 'compass' },
  { name: 'market', icon: 'storefront' },
  { name: 'chats', icon: 'chatbubbles' },
  { name: 'community', icon: 'trophy' },
  { name: 'me', icon: 'person' },
] as const;

/** Five labels fill this width at their ordinary size. */
const NARROWEST = 320;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('me');
  const labelScale = Math.min(Math.max(1, useWindowDimensions().width / NARROWEST), TIGHT_TEXT_SCALE);
  const unreadIn: Record<string, number | undefined> = {
    chats: useUnreadCount(),
    me: useUnreadNotices().length,
  };

  function open(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? colors.tabActive : colors.tabInactive;
          const label = t(`tabs.${name}`);
          const unread = unreadIn[name] ?? 0;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={unread ? t('unread', { tab: label, unread }) : label}
              onPress={() => open(name)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={labelScale}
              >
                {label}
              </Text>
              <CountBadge count={unread} style={styles.badge} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar },
  tabs: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  badge: { position: 'absolute', top: space.xxs, left: '54%' },
});
