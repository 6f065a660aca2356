import { useEffect, useState } from 'react';

import { ChangePinScreen } from '@/components/lock/ChangePinScreen';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Field } from '@/components/ui/Field';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';
import { updateAppLock } from '@/lib/app-lock';
import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

const TIMEOUT_MINUTES = [1, 5, 15];

export function AppLockScreen() {
  const { t } = useTranslation();
  const appLock = useSessionStore((session) => session.appLock);
  const [isChangingPin, setIsChangingPin] = useState(false);
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(() => void getServices().biometrics.isAvailable().then(setHasBiometrics), []);

  if (isChangingPin) return <ChangePinScreen onClose={() => setIsChangingPin(false)} />;

  return (
    <Screen title={t('lock.settingsTitle')} hidesConnectionBanner>
      <Field label={t('lock.timeout')} hint={t('lock.timeoutHint')}>
        <ChoiceList
          value={appLock?.timeoutMinutes}
          onChange={(timeoutMinutes) => updateAppLock({ timeoutMinutes })}
          choices={[
            ...TIMEOUT_MINUTES.map((count) => ({
              value: count,
              label: t('lock.afterMinutes', { count }),
            })),
            { value: null, label: t('lock.off') },
          ]}
        />
      </Field>
      <Section>
        {hasBiometrics && (
          <SwitchRow
            icon="finger-print"
            title={t('lock.useBiometrics')}
            value={appLock?.isBiometricsEnabled ?? false}
            onChange={(isBiometricsEnabled) => updateAppLock({ isBiometricsEnabled })}
          />
        )}
        <ListRow icon="keypad" title={t('lock.change')} onPress={() => setIsChangingPin(true)} />
      </Section>
    </Screen>
  );
}
