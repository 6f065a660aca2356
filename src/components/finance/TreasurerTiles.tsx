import { Tile } from '@/components/ui/Tile';
import { useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

/** Home's shortcuts for the Treasurer. They all need a fund, so the first one comes before them. */
export function TreasurerTiles() {
  const { t } = useTranslation();
  const { data } = useOverview();
  if (!data) return null;
  if (data.funds.length === 0)
    return <Tile href="/funds/new" icon="add-circle" label={t('finance.funds.addFirst')} />;
  return (
    <>
      <Tile href="/finance-entries/new" icon="add-circle" label={t('finance.entry.new')} />
      <Tile href="/finance-entries" icon="list" label={t('finance.ledger.title')} />
      <Tile href="/finance-report" icon="document-text" label={t('finance.report.title')} />
    </>
  );
}
