import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { LocaleProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { UnlockScreen } from '@/components/lock/UnlockScreen';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useTranslation } from '@/hooks/useTranslation';
import { queryClient } from '@/lib/query-client';
import { loadStoredState } from '@/lib/startup';
import { useSessionStore } from '@/stores/session';

import { ConfirmationHost } from './ConfirmationHost';
import { ScreenStack } from './ScreenStack';
import { ToastHost } from './ToastHost';

const FONT_SOURCES = {
  Sora_600SemiBold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  AmiriQuran_400Regular,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

function LoadedApp() {
  const isLocked = useSessionStore((session) => session.isLocked);
  useAppLifecycle();
  // The screens stay mounted under the lock, so a half-written form survives it.
  return (
    <>
      <View aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
        <BottomSheetModalProvider>
          <ScreenStack />
          <ToastHost edge="bottom" />
          <ConfirmationHost />
        </BottomSheetModalProvider>
        <ToastHost edge="top" />
      </View>
      {isLocked && <UnlockScreen />}
    </>
  );
}

export function RootLayout() {
  const { direction } = useTranslation();
  const [startup, setStartup] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.all([loadStoredState(), loadFonts(FONT_SOURCES)])
      .then(
        () => setStartup({}),
        (error) => setStartup({ error }),
      )
      .finally(SplashScreen.hideAsync);
  }, []);
  if (!startup) return null;
  if (startup.error) throw startup.error;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LocaleProvider direction={direction}>
            <LoadedApp />
          </LocaleProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
