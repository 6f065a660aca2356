import { Badge } from '@/components/ui/Badge';
import type { Fund } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { AmountRow } from '../AmountRow';

interface FundRowProps {
  fund: Fund;
  subtitle?: string | false;
  onPress: () => void;
}

export function FundRow({ fund, subtitle = false, onPress }: FundRowProps) {
  const { t } = useTranslation();
  return (
    <AmountRow
      icon={fund.archived ? 'archive' : 'wallet'}
      tone={fund.archived ? 'neutral' : 'primary'}
      title={fund.name}
      subtitles={[subtitle]}
      badge={fund.archived && <Badge label={t('finance.fields.archived')} />}
      amountSen={fund.balanceSen}
      onPress={onPress}
    />
  );
}
