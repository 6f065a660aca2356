import Constants from 'expo-constants';
import { router } from 'expo-router';

import { LiveSettingsSection } from '@/components/live/LiveSettingsSection';
import { PrayerSettingsSection } from '@/components/prayer/PrayerSettingsSection';
import { SiteSettingsSection } from '@/components/site/SiteSettingsSection';
import { ListRow } from '@/components/ui/ListRow';
import { PickerRow } from '@/components/ui/PickerRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ROLE_ICONS } from '@/components/users/UserFields';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { changeLanguage, LANGUAGE_CHOICES } from '@/lib/language';
import { usePreferences } from '@/stores/preferences';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function MoreScreen() {
  const { t, language } = useTranslation();
  const { box, user, permissions } = useSession();
  const colorScheme = usePreferences((preferences) => preferences.colorScheme);
  const status = useConnectionStatus();
  return (
    <Screen variant="root" title={t('home.tabs.more')}>
      <Section>
        <ListRow
          icon={ROLE_ICONS[user.role]}
          tone="solid"
          title={user.displayName}
          subtitle={`${t(`users.values.${user.role}`)} · ${box.name}`}
        />
      </Section>
      <Section title={t('settings.thisPhone')}>
        <PickerRow
          isSetting
          icon="language"
          title={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          value={language}
          onChange={changeLanguage}
        />
        <PickerRow
          isSetting
          icon="contrast"
          title={t('settings.appearance')}
          choices={COLOR_SCHEMES.map((value) => ({
            value,
            label: t(`settings.colorSchemes.${value}`),
          }))}
          value={colorScheme}
          onChange={(value) => usePreferences.setState({ colorScheme: value })}
        />
        <ListRow
          icon="lock-closed"
          title={t('lock.settingsTitle')}
          onPress={() => router.navigate('/app-lock')}
        />
        <ListRow
          icon="wifi"
          title={t('connection.title')}
          value={t(`connection.status.${status}`)}
          onPress={() => router.navigate('/connection')}
        />
      </Section>
      {permissions.includes('manageUsers') && (
        <Section title={t('settings.committee')}>
          <ListRow
            icon="people"
            tone="accent"
            title={t('users.title')}
            onPress={() => router.navigate('/users')}
          />
          <ListRow
            icon="phone-portrait"
            tone="accent"
            title={t('devices.title')}
            onPress={() => router.navigate('/devices')}
          />
          <ListRow
            icon="receipt"
            tone="accent"
            title={t('changes.title')}
            onPress={() => router.navigate('/change-log')}
          />
        </Section>
      )}
      <PrayerSettingsSection />
      <LiveSettingsSection />
      {permissions.includes('manageBox') && <SiteSettingsSection />}
      <Text variant="caption" color="textSecondary" isCentered>
        {`Tabuh ${Constants.expoConfig?.version ?? ''} · ${t('join.free')}`}
      </Text>
    </Screen>
  );
}
