import { formatFingerprint } from '@core/text/codes';
import { isolateLeftToRight } from '@core/text/direction';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { JoinTarget } from '@/lib/invitation';
import { useSessionStore } from '@/stores/session';

interface ConfirmBoxSheetProps {
  target: JoinTarget;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmBoxSheet({ target, onConfirm, onClose }: ConfirmBoxSheetProps) {
  const { t } = useTranslation();
  const isEnrolled = useSessionStore((session) => session.enrollment !== null);
  return (
    <Sheet title={t('join.confirmTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('join.confirmMessage')}</Text>
      <Card>
        <Text variant="eyebrow" color="textSecondary" isCentered>
          {t('join.identity')}
        </Text>
        <Text variant="numeral" isCentered maxFontSizeMultiplier={1.1}>
          {isolateLeftToRight(formatFingerprint(target.fingerprint))}
        </Text>
        <Text variant="subhead" color="textSecondary" isCentered>
          {isolateLeftToRight(target.addresses[0])}
        </Text>
      </Card>
      {isEnrolled && <Banner message={t('join.replacesEnrollment')} />}
      <Column gap="sm">
        <Button icon="shield-checkmark" label={t('join.confirm')} onPress={onConfirm} />
        <Button variant="secondary" label={t('join.reject')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
