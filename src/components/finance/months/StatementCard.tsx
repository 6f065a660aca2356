import { StyleSheet, View } from 'react-native';

import { listStatementLines, type StatementLine } from '@core/finance/statement';

import { useCardStyle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Statement } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { Amount } from '../Amount';

const LINE_TEXT = {
  balance: { label: 'headline', amount: 'numeralSmall', color: 'text' },
  heading: { label: 'eyebrow', amount: 'body', color: 'textSecondary' },
  item: { label: 'body', amount: 'body', color: 'text' },
  total: { label: 'headline', amount: 'headline', color: 'text' },
  memo: { label: 'subhead', amount: 'subhead', color: 'textSecondary' },
} as const;

function StatementRow({ kind, label, amountSen }: StatementLine) {
  const colors = useColors();
  const isRightToLeft = useTranslation().direction === 'rtl';
  const text = LINE_TEXT[kind];
  const fill = kind === 'balance' && { backgroundColor: colors.primaryContainer };
  return (
    <Row
      accessible
      gap="md"
      style={[styles.row, styles[kind], fill, { borderColor: colors.divider }]}
    >
      <Text variant={text.label} color={text.color} style={styles.label}>
        {label}
      </Text>
      {amountSen !== undefined && (
        <View style={isRightToLeft && styles.mirroredAmount}>
          <Amount
            amountSen={amountSen}
            format={kind === 'balance' ? 'money' : 'plain'}
            variant={text.amount}
            color={text.color}
          />
        </View>
      )}
    </Row>
  );
}

export function StatementCard({ statement }: { statement: Statement }) {
  const { language } = useTranslation();
  return (
    <View style={[useCardStyle(), styles.card]}>
      {listStatementLines(statement, language).map((line, index) => (
        <StatementRow key={index} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // An amount that leaves its label less than this basis moves to the next line.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingHorizontal: spacing.lg },
  label: { flexGrow: 1, flexBasis: '40%' },
  // Digits run left to right, so the decimal points align only at the column's right edge.
  mirroredAmount: { minWidth: 116, alignItems: 'flex-start' },
  balance: { paddingVertical: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  item: { paddingVertical: 6 },
  total: { marginTop: spacing.xs, paddingVertical: spacing.md, borderTopWidth: 1 },
  memo: { paddingVertical: spacing.md, borderTopWidth: 1 },
});
