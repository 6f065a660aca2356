import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useConnection';
import { queryClient } from '@/lib/query-client';

import { ConnectionBanner } from './ConnectionBanner';
import { Column } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** True inside the tab navigator, whose bar already covers the bottom inset. */
export const IsTabScreen = createContext(false);

export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(IsTabScreen) ? 0 : bottom) + spacing.lg;
}

/** Pull to refresh for every query on screen. */
export function ActiveQueryRefreshControl(props: Partial<RefreshControlProps>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const refetchActiveQueries = async () => {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && isOnline}
      onRefresh={refetchActiveQueries}
      tintColor={useColors().textSecondary}
    />
  );
}

function BackButtonHandler({ onBack }: { onBack: () => void }) {
  useBackButton(onBack);
  return null;
}

interface ScreenFrameProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  hasHero?: boolean;
}

/** The background, status bar and header of a screen whose content scrolls by itself. */
export function ScreenFrame({ title, hasHero, children, ...header }: ScreenFrameProps) {
  const { top } = useSafeAreaInsets();
  const isDark = useColorSchemeName() === 'dark';
  return (
    <Column
      grows
      style={{ backgroundColor: useColors().background, paddingTop: hasHero ? 0 : top }}
    >
      {useIsFocused() && <StatusBar style={hasHero || isDark ? 'light' : 'dark'} />}
      {header.onBack && <BackButtonHandler onBack={header.onBack} />}
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {children}
      {hasHero && <View style={[styles.statusBarScrim, { height: top }]} />}
    </Column>
  );
}

export interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** A Hero, shown instead of a header. */
  hero?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  isRefreshable?: boolean;
  hidesConnectionBanner?: boolean;
}

export function Screen({
  hero,
  footer,
  isRefreshable,
  hidesConnectionBanner,
  children,
  ...header
}: ScreenProps) {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame hasHero={Boolean(hero)} {...header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        refreshControl={isRefreshable ? <ActiveQueryRefreshControl /> : undefined}
      >
        {hero}
        <View style={[styles.content, { paddingBottom: footer ? spacing.lg : paddingBottom }]}>
          {!hidesConnectionBanner && <ConnectionBanner />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom, backgroundColor: colors.background, borderColor: colors.divider },
            ]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
  // Keeps the light status bar readable once the hero has scrolled away.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: gradients.brand[0],
    opacity: 0.6,
  },
});
