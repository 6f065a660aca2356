import { Stack } from 'expo-router';

import { useColors } from '@/hooks/useColors';

export function ScreenStack() {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
