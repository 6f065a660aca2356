import { useMutation } from '@tanstack/react-query';
import { getStringAsync as readClipboard } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconBox } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';
import { type JoinTarget, parseInvitation, parseJoinParameters } from '@/lib/invitation';
import { joinBox } from '@/lib/join';
import { navigateBack } from '@/lib/navigation';
import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

import { ConfirmBoxSheet } from './ConfirmBoxSheet';
import { InvitationScanner } from './InvitationScanner';
import { JoinCodeForm } from './JoinCodeForm';
import { JoinHero } from './JoinHero';

export function JoinScreen() {
  const { t } = useTranslation();
  const { enrollment, wasRevoked } = useSessionStore();
  const linkedTarget = parseJoinParameters(useLocalSearchParams());
  const [step, setStep] = useState<'start' | 'scan' | 'type' | 'cameraDenied' | 'nothingToPaste'>(
    'start',
  );
  // A link, a paste and a typed code do not prove that the user is looking at this box's TV.
  const [enteredTarget, setEnteredTarget] = useState<JoinTarget | null>(null);
  const unconfirmedTarget = enteredTarget ?? linkedTarget;
  const join = useMutation({ mutationFn: joinBox, onSuccess: () => router.replace('/') });

  function closeConfirmation(): void {
    setEnteredTarget(null);
    if (linkedTarget) router.setParams({ code: '' });
  }

  function startJoin(target: JoinTarget): void {
    closeConfirmation();
    if (step === 'scan') setStep('start');
    join.mutate(target);
  }

  async function openScanner(): Promise<void> {
    setStep((await getServices().scanner.requestPermission()) ? 'scan' : 'cameraDenied');
  }

  async function pasteInvitation(): Promise<void> {
    const target = parseInvitation(await readClipboard());
    setEnteredTarget(target);
    if (!target) setStep('nothingToPaste');
  }

  if (step === 'scan') {
    return (
      <InvitationScanner
        onScan={startJoin}
        onClose={() => setStep('start')}
        onUnavailable={() => setStep('cameraDenied')}
      />
    );
  }

  const isTyping = step === 'type' || step === 'cameraDenied';
  return (
    <Screen hidesConnectionBanner hero={<JoinHero isCompact={isTyping} />}>
      {wasRevoked && <Banner message={t('join.errors.device_revoked')} />}
      {step === 'nothingToPaste' && <Banner message={t('join.nothingToPaste')} />}
      {step === 'cameraDenied' && (
        <Banner
          icon="camera"
          message={t('join.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: Linking.openSettings }}
        />
      )}
      {isTyping && <JoinCodeForm isJoining={join.isPending} onResolve={setEnteredTarget} />}
      {join.error && <Banner tone="danger" message={describeError(join.error)} />}
      <Column gap="sm">
        <Button
          icon="scan"
          variant={isTyping ? 'secondary' : 'primary'}
          label={t('join.scan')}
          isLoading={join.isPending && !isTyping}
          onPress={openScanner}
        />
        {!isTyping && (
          <Button
            variant="secondary"
            icon="keypad"
            label={t('join.typeCode')}
            onPress={() => setStep('type')}
          />
        )}
        <Button
          variant="plain"
          icon="clipboard-outline"
          label={t('join.paste')}
          onPress={pasteInvitation}
        />
        {enrollment && <Button variant="plain" label={t('common.cancel')} onPress={navigateBack} />}
      </Column>
      <Row gap="md">
        <IconBox name="wifi" tone="neutral" />
        <Column grows>
          <Hint>{t('join.wifiHint')}</Hint>
        </Column>
      </Row>
      <Text variant="caption" color="textSecondary" isCentered style={{ marginTop: 'auto' }}>
        {t('join.free')}
      </Text>
      {unconfirmedTarget && (
        <ConfirmBoxSheet
          target={unconfirmedTarget}
          onConfirm={() => startJoin(unconfirmedTarget)}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
