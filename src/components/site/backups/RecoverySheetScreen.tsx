import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QrCode } from '@/components/ui/QrCode';
import { Screen } from '@/components/ui/Screen';
import { Hint, Section } from '@/components/ui/Section';
import { showErrorToast } from '@/hooks/useApi';
import { type RecoverySheet, useIssueRecoverySheet } from '@/hooks/useBackups';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { renderRecoverySheet } from '@/lib/recovery-sheet';
import { getServices } from '@/services';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toasts';

import { CodeText } from '../CodeText';
import { StatusCard } from '../StatusCard';

function Introduction() {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon="key"
        tone="accent"
        title={t('site.recovery.introTitle')}
        message={t('site.recovery.introMessage')}
      />
      <Section>
        <ListRow
          icon="phone-portrait"
          title={t('site.recovery.lostPhone')}
          subtitle={t('site.recovery.lostPhoneSummary')}
        />
        <ListRow
          icon="tv"
          title={t('site.recovery.brokenBox')}
          subtitle={t('site.recovery.brokenBoxSummary')}
        />
      </Section>
    </>
  );
}

function SheetPreview({ sheet }: { sheet: RecoverySheet }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="lock-closed" message={t('site.recovery.warning')} />
      <Card>
        <QrCode value={sheet.joinLink} label={t('site.recovery.qrCode')} />
        <CodeText label={t('site.recovery.key')} code={sheet.recoveryKey} />
      </Card>
    </>
  );
}

function PrintButton({ sheet }: { sheet: RecoverySheet }) {
  const { t, language } = useTranslation();
  const { timeZone } = useSession().box;
  const printSheet = useMutation({
    mutationFn: async () =>
      getServices().documents.printHtml(await renderRecoverySheet(sheet, language, timeZone)),
    onError: showErrorToast,
  });
  return (
    <Button
      icon="print"
      label={t('site.recovery.print')}
      isLoading={printSheet.isPending}
      onPress={printSheet.mutate}
    />
  );
}

export function RecoverySheetScreen() {
  const { t } = useTranslation();
  const isLocal = useConnectionStatus() === 'local';
  const issueSheet = useIssueRecoverySheet();
  const [sheet, setSheet] = useState<RecoverySheet>();

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('site.recovery.rotateTitle'),
      message: t('site.recovery.rotateMessage'),
      confirmLabel: t('site.recovery.rotateConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // If the reply is lost, the key on screen may already be invalid.
    setSheet(undefined);
    const showNewSheet = (newSheet: RecoverySheet) => {
      setSheet(newSheet);
      showToast({ message: t('site.recovery.rotated') });
    };
    issueSheet.mutate({ rotatesKey: true }, { onSuccess: showNewSheet });
  }

  const footer = sheet ? (
    <PrintButton sheet={sheet} />
  ) : (
    <>
      {!isLocal && <Hint>{t('common.errors.local_only')}</Hint>}
      <Button
        icon={isLocal ? 'eye' : 'lock-closed'}
        label={t('site.recovery.show')}
        isDisabled={!isLocal}
        isLoading={issueSheet.isPending}
        onPress={() => issueSheet.mutate({ rotatesKey: false }, { onSuccess: setSheet })}
      />
    </>
  );

  return (
    <Screen title={t('site.recovery.title')} footer={footer}>
      {sheet ? <SheetPreview sheet={sheet} /> : <Introduction />}
      {sheet && (
        <Section>
          <ListRow
            icon="refresh"
            title={t('site.recovery.rotate')}
            subtitle={t('site.recovery.rotateHint')}
            isDestructive
            isDisabled={!isLocal}
            onPress={confirmRotation}
          />
        </Section>
      )}
    </Screen>
  );
}
