import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { useSessionQuery } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { unlockApp } from '@/lib/app-lock';
import { eraseEnrollment } from '@/lib/enrollment';
import { translate } from '@/lib/i18n';
import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

import { PinActionKey } from './PinPad';
import { VerifyPinPad } from './VerifyPinPad';

async function unlockWithBiometrics(): Promise<void> {
  const { biometrics } = getServices();
  if (await biometrics.authenticate(translate('lock.biometricsPrompt'), translate('lock.usePin'))) {
    unlockApp();
  }
}

export function UnlockScreen() {
  const { t } = useTranslation();
  const { data: session } = useSessionQuery();
  const isBiometricsEnabled = useSessionStore(({ appLock }) => appLock?.isBiometricsEnabled);
  const [hasForgottenPin, setHasForgottenPin] = useState(false);
  useBackButton(() => (hasForgottenPin ? setHasForgottenPin(false) : BackHandler.exitApp()));
  useEffect(() => {
    Keyboard.dismiss();
    if (isBiometricsEnabled) void unlockWithBiometrics();
  }, [isBiometricsEnabled]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().background }]}>
      <StatusBar style={useColorSchemeName() === 'dark' ? 'light' : 'dark'} />
      {hasForgottenPin ? (
        <MessageScreen icon="key" title={t('lock.forgot')} message={t('lock.forgotMessage')}>
          <Button variant="destructive" label={t('lock.forgotConfirm')} onPress={eraseEnrollment} />
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => setHasForgottenPin(false)}
          />
        </MessageScreen>
      ) : (
        <VerifyPinPad
          eyebrow={session?.box.name}
          title={t('lock.enterTitle')}
          subtitle={
            session && `${session.user.displayName} · ${t(`users.values.${session.user.role}`)}`
          }
          onVerified={unlockApp}
          extraKey={
            isBiometricsEnabled && (
              <PinActionKey
                icon="finger-print"
                label={t('lock.biometrics')}
                onPress={unlockWithBiometrics}
              />
            )
          }
        >
          <Button
            variant="plain"
            label={t('lock.forgot')}
            onPress={() => setHasForgottenPin(true)}
          />
        </VerifyPinPad>
      )}
    </View>
  );
}
