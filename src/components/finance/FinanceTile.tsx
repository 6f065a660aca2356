import { Tile } from '@/components/ui/Tile';
import { useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { useAmountFormatter } from './Amount';

export function FinanceTile() {
  const { t } = useTranslation();
  const formatAmountText = useAmountFormatter();
  const { data } = useOverview();
  return (
    <Tile
      href="/finance"
      icon="wallet"
      tone="success"
      label={t('finance.title')}
      value={data?.funds.length ? formatAmountText(data.totalSen) : undefined}
      caption={data?.funds.length === 0 ? t('finance.funds.emptyTitle') : undefined}
    />
  );
}
