import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An EmptyState as a whole screen, outside the navigator. */
export function MessageScreen(props: EmptyStateProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg },
      ]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
