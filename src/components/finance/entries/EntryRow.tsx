import { getBalanceEffect } from '@core/finance/entries';
import { getEntryLabel } from '@core/finance/labels';
import { formatDate } from '@core/time/format';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { type Entry, useFundName } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { useAmountFormatter } from '../Amount';
import { AmountRow } from '../AmountRow';
import { ENTRY_STYLES } from './entry-style';

interface EntryRowProps {
  entry: Entry & { balanceSen?: number | null };
  /** The fund that the list is filtered by. */
  fundId?: string;
  showsDate?: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, fundId, showsDate = false, onPress }: EntryRowProps) {
  const { t, language } = useTranslation();
  const getFundName = useFundName();
  const formatAmountText = useAmountFormatter();
  const effectSen = getBalanceEffect(entry, fundId);
  const source = getFundName(entry.fundId);
  const funds = entry.destinationFundId
    ? t('finance.entry.route', { source, destination: getFundName(entry.destinationFundId) })
    : !fundId && source;
  const balanceSen = entry.balanceSen ?? undefined;
  const photoMark = entry.photoKeys.length > 0 && (
    <Icon name="image-outline" color="textSecondary" size={16} />
  );
  return (
    <AmountRow
      {...ENTRY_STYLES[entry.type]}
      title={getEntryLabel(entry, language)}
      subtitles={[showsDate && formatDate(entry.date, 'dayMonthYear', language), entry.note, funds]}
      footnote={[
        t('finance.entry.createdBy', { name: entry.createdByName }),
        entry.updatedByName && t('finance.entry.changedBy', { name: entry.updatedByName }),
      ]
        .filter(Boolean)
        .join('\n')}
      badge={
        entry.pendingPhotoKeys.length > 0 ? (
          <Badge tone="accent" icon="cloud-upload" label={t('finance.photos.pending')} />
        ) : (
          photoMark
        )
      }
      amountSen={effectSen || entry.amountSen}
      format={effectSen ? 'signed' : 'plain'}
      caption={
        balanceSen === undefined
          ? undefined
          : t('finance.ledger.balance', { amount: formatAmountText(balanceSen, 'plain') })
      }
      onPress={onPress}
    />
  );
}
