import type { Schemas } from '@core/api/types';
import { isolateLeftToRight } from '@core/text/direction';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { useTvs } from '@/hooks/useTvs';
import { formatMoment } from '@/lib/schedule';

import { CodeText } from '../CodeText';
import { StatusCard } from '../StatusCard';

interface PairingSheetProps {
  tvId: string;
  pairing: Schemas['TvPairingCode'];
  onClose: () => void;
}

export function PairingSheet({ tvId, pairing, onClose }: PairingSheetProps) {
  const { t } = useTranslation();
  const expiry = formatMoment(pairing.expiresAt, useTimeContext());
  const isPaired = useTvs().data?.items.some((tv) => tv.id === tvId && tv.isPaired);
  return (
    <Sheet title={t('site.tvs.pairTitle')} onClose={onClose}>
      {isPaired ? (
        <StatusCard icon="checkmark" tone="success" title={t('site.tvs.paired')} />
      ) : (
        <>
          <Text>{t('site.tvs.pairSteps')}</Text>
          <Card>
            <CodeText label={t('site.tvs.code')} code={pairing.code} />
            <Divider />
            <Text color="textSecondary" selectable isCentered>
              {`${t('join.address')}: ${isolateLeftToRight(pairing.address)}`}
            </Text>
          </Card>
          <Hint>{t('site.tvs.codeValidity', { expiry })}</Hint>
        </>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
