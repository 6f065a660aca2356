import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import type { Permission } from '@core/api/types';

import { Icon } from '@/components/ui/Icon';
import { IsTabScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { ColorSchemeOverride, useColors } from '@/hooks/useColors';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

const TABS = [
  { name: 'index', icon: 'home', permission: 'viewHome' },
  { name: 'display', icon: 'tv', permission: 'readContent' },
  { name: 'live', icon: 'videocam', permission: 'broadcast' },
  { name: 'finance', icon: 'wallet', permission: 'readFinanceSummary' },
  { name: 'more', icon: 'grid', permission: 'viewHome' },
] as const satisfies { name: string; icon: string; permission: Permission }[];

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const colors = useColors();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ name, icon, permission }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route || !permissions.includes(permission)) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {t(`home.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The Live tab is always dark, and so is the bar beneath it. */
function renderTabBar(props: BottomTabBarProps) {
  const isLiveTab = props.state.routes[props.state.index]?.name === 'live';
  return (
    <ColorSchemeOverride value={isLiveTab ? 'dark' : null}>
      <TabBar {...props} />
    </ColorSchemeOverride>
  );
}

export function TabLayout() {
  const { permissions } = useSession();
  return (
    <IsTabScreen value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map(({ name, permission }) => (
          <Tabs.Protected key={name} guard={permissions.includes(permission)}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </IsTabScreen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    // Tabs are equal until large text makes a label wider than this.
    minWidth: '18%',
    flexGrow: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    gap: 2,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
