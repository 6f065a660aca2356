import type { CSSProperties } from 'react';

import type { Schemas } from '@core/api/types';
import { getCurrency } from '@core/finance/currencies';
import { formatMoney } from '@core/finance/money';
import { formatDate } from '@core/time/format';

import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { HeroSlide } from '../parts/HeroSlide';
import { TableSlide } from '../parts/TableSlide';
import { Text } from '../parts/Text';

function FundsSlide({ funds }: { funds: Schemas['DisplayFunds'] }) {
  const { language, text } = useSite();
  const format = (amountSen: number) => formatMoney(amountSen, getCurrency(funds.currency));
  const month = formatDate(funds.yearMonth, 'shortMonth', language);
  const columns = [{ label: text.fund }, { label: text.balance, isAmount: true }];
  const rows = funds.items.map(({ name, balanceSen, collectionsSen }) => ({
    cells: [
      {
        text: name,
        detail: collectionsSen ? `${text.collections} ${month}: ${format(collectionsSen)}` : '',
      },
      { text: format(balanceSen) },
    ],
  }));
  return <TableSlide title={text.funds} table={{ columns, rows }} />;
}

function FridaySlide({ date, amount }: { date: string; amount: string }) {
  const { language, text } = useSite();
  const eyebrow = `${text.fridayCollection} · ${formatDate(date, 'dayMonth', language)}`;
  return (
    <div style={{ height: '100%', '--title-size': '190px' } as CSSProperties}>
      <HeroSlide eyebrow={eyebrow} title={amount}>
        <Text variant="body">{text.thanks}</Text>
      </HeroSlide>
    </div>
  );
}

export function useFundSlides(): Slide[] {
  const { text } = useSite();
  const funds = useDisplayData('/display/funds', ['Fund', 'FinanceEntry', 'Box']);
  if (!funds?.items.length) return [];

  const balances = { key: 'funds', title: text.funds, content: <FundsSlide funds={funds} /> };
  if (!funds.fridayCollection) return [balances];
  const { date, amountSen } = funds.fridayCollection;
  const amount = formatMoney(amountSen, getCurrency(funds.currency));
  const content = <FridaySlide date={date} amount={amount} />;
  return [{ key: 'fridayCollection', title: text.fridayCollection, content }, balances];
}
