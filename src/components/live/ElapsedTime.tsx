import { StyleSheet } from 'react-native';

import { SECOND_MS } from '@core/time/site-time';

import { Text, type TextProps } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/lib/media-format';

export function ElapsedTime({ since, variant }: { since: string } & Pick<TextProps, 'variant'>) {
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - Date.parse(since));
  return (
    <Text role="timer" variant={variant} style={styles.digits}>
      {formatDuration(Math.floor(elapsedMs / SECOND_MS))}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
