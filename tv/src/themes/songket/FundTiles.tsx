import type { Schemas } from '@core/api/types';
import { type Currency, getCurrency } from '@core/finance/currencies';
import { formatAmount } from '@core/finance/money';
import { formatDate } from '@core/time/format';

import { useSite } from '../../site';
import { PagedSlide } from '../../slides/parts/PagedSlide';
import styles from './FundTiles.module.css';

function Amount({ amountSen, currency }: { amountSen: number; currency: Currency }) {
  return (
    <strong className={styles.amount} dir="ltr">
      <small>{currency.symbol}</small> {formatAmount(amountSen, currency)}
    </strong>
  );
}

/** Songket's slide of funds: the Friday collection on a card, above a tile for each balance. */
export function FundTiles({ funds }: { funds: Schemas['DisplayFunds'] }) {
  const { language, text } = useSite();
  const { fridayCollection, items } = funds;
  const currency = getCurrency(funds.currency);
  const card = (
    <div className={styles.card} data-frameless>
      {fridayCollection ? (
        <>
          <h1>{`${text.fridayCollection} · ${formatDate(fridayCollection.date, 'dayMonth', language)}`}</h1>
          <Amount amountSen={fridayCollection.amountSen} currency={currency} />
        </>
      ) : (
        <>
          <h1 className={styles.title}>{text.funds}</h1>
          <p>{text.thanks}</p>
        </>
      )}
    </div>
  );
  return (
    <PagedSlide header={card} contentKey={JSON.stringify(funds)} hasGrowingHeader>
      {items.map(({ name, balanceSen }, index) => (
        <div key={index} className={styles.row}>
          <div className={styles.tile}>
            <p>{text.formatBalanceLabel(`\u2068${name}\u2069`)}</p>
            <Amount amountSen={balanceSen} currency={currency} />
          </div>
        </div>
      ))}
    </PagedSlide>
  );
}
