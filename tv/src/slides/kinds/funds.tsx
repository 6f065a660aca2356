import type { Schemas } from '@core/api/types';
import { getCurrency } from '@core/finance/currencies';
import { formatMoney } from '@core/finance/money';
import { formatDate } from '@core/time/format';

import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { FundTiles } from '../../themes/songket/FundTiles';
import { PagedSlide } from '../parts/PagedSlide';
import { TableSlide } from '../parts/TableSlide';
import { Text } from '../parts/Text';
import styles from './funds.module.css';

function FundsSlide({ funds }: { funds: Schemas['DisplayFunds'] }) {
  const { language, text } = useSite();
  const formatAmount = (amountSen: number) => formatMoney(amountSen, getCurrency(funds.currency));
  const month = formatDate(funds.yearMonth, 'shortMonth', language);
  const columns = [{ label: text.fund }, { label: text.balance, isAmount: true }];
  const rows = funds.items.map(({ name, balanceSen, collectionsSen }) => ({
    cells: [
      {
        text: name,
        detail: collectionsSen
          ? `${text.collections} ${month}: ${formatAmount(collectionsSen)}`
          : '',
      },
      { text: formatAmount(balanceSen) },
    ],
  }));
  return <TableSlide title={text.funds} table={{ columns, rows }} />;
}

function FridaySlide({ date, amount }: { date: string; amount: string }) {
  const { language, text } = useSite();
  const eyebrow = `${text.fridayCollection} · ${formatDate(date, 'dayMonth', language)}`;
  const card = (
    <div className={styles.card}>
      <Text variant="eyebrow">{eyebrow}</Text>
      <Text variant="title">{amount}</Text>
    </div>
  );
  return (
    <PagedSlide header={card} contentKey={amount}>
      <div className={styles.thanks}>
        <Text variant="body">{text.thanks}</Text>
      </div>
    </PagedSlide>
  );
}

export function useFundSlides(): Slide[] {
  const { text, theme } = useSite();
  const funds = useDisplayData('/display/funds', ['Fund', 'FinanceEntry', 'Box']);
  if (!funds?.items.length) return [];
  if (theme.base === 'songket') {
    return [{ key: 'funds', title: text.funds, content: <FundTiles funds={funds} /> }];
  }

  const balances = { key: 'funds', title: text.funds, content: <FundsSlide funds={funds} /> };
  if (!funds.fridayCollection) return [balances];
  const { date, amountSen } = funds.fridayCollection;
  const amount = formatMoney(amountSen, getCurrency(funds.currency));
  const content = <FridaySlide date={date} amount={amount} />;
  return [{ key: 'fridayCollection', title: text.fridayCollection, content }, balances];
}
