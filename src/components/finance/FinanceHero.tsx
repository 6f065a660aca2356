import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Overview } from '@/hooks/useFinance';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { LargeAmount } from './LargeAmount';
import { MonthChart } from './MonthChart';

export function FinanceHero({ overview }: { overview?: Overview }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editFinance');
  const hasFunds = overview !== undefined && overview.funds.length > 0;
  const hasActivity = overview?.months.some(
    (month) => month.collectionsSen + month.expensesSen > 0,
  );
  return (
    <Hero>
      <Row style={styles.header}>
        <Text role="heading" variant="titleLarge" color="onHero">
          {t('finance.title')}
        </Text>
        {canEdit && hasFunds && (
          <Button
            isCompact
            variant="hero"
            icon="document-text-outline"
            label={t('finance.report.title')}
            onPress={() => router.push('/finance-report')}
          />
        )}
      </Row>
      {hasFunds && (
        <Column align="flex-start">
          <Text variant="eyebrow" color="onHeroSecondary">
            {t('finance.totalBalance')}
          </Text>
          <LargeAmount amountSen={overview.totalSen} color="onHero" symbolColor="heroAccent" />
        </Column>
      )}
      {hasFunds && hasActivity && <MonthChart months={overview.months} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
