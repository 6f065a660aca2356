import { CURRENCIES, type Currency } from '@core/finance/currencies';

import { ListRow } from '@/components/ui/ListRow';
import { PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useCurrency, useSetCurrency } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

function formatCurrency({ code, symbol }: Currency): string {
  return code === symbol ? code : `${code} (${symbol})`;
}

const CHOICES = CURRENCIES.map((currency) => ({
  value: currency.code,
  label: formatCurrency(currency),
}));

export function CurrencySection({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const currency = useCurrency();
  const isOnline = useIsOnline();
  const { mutate: setCurrency } = useSetCurrency();
  const row = { icon: 'cash', tone: 'success', title: t('finance.fields.currency') } as const;
  return (
    <Section hint={t(isLocked ? 'finance.errors.currency_locked' : 'finance.funds.currencyHint')}>
      {isLocked ? (
        <ListRow {...row} value={formatCurrency(currency)} />
      ) : (
        <PickerRow
          isSetting
          {...row}
          choices={CHOICES}
          value={currency.code}
          isDisabled={!isOnline}
          onChange={(code) => setCurrency(code)}
        />
      )}
    </Section>
  );
}
