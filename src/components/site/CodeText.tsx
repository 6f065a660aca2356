import { StyleSheet } from 'react-native';

import { formatCode } from '@core/text/codes';
import { isolateLeftToRight } from '@core/text/direction';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { normalizeJoinCode } from '@/lib/invitation';

/** A 24-character code as two lines of three groups. */
export function CodeText({ label, code }: { label: string; code: string }) {
  const lines = normalizeJoinCode(code).match(/.{1,12}/g) ?? [];
  return (
    <Column gap="xs">
      <Text variant="eyebrow" color="textSecondary" isCentered>
        {label}
      </Text>
      <Text variant="numeral" selectable isCentered maxFontSizeMultiplier={1.1} style={styles.code}>
        {lines.map((line) => isolateLeftToRight(formatCode(line))).join('\n')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5, lineHeight: 34 } });
