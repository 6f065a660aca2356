import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsOnSiteWifi } from '@/hooks/useSiteWifi';
import { useTranslation } from '@/hooks/useTranslation';

export function AddVideoButtons() {
  const { t } = useTranslation();
  const isOnSiteWifi = useIsOnSiteWifi();
  const secondaryProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: !useIsOnline(),
  } as const;
  return (
    <Column gap="sm" style={styles.group}>
      <Button
        icon={isOnSiteWifi ? 'cloud-upload' : 'lock-closed'}
        label={t('videos.upload')}
        isDisabled={!isOnSiteWifi}
        onPress={() => router.push('/videos/upload')}
      />
      {!isOnSiteWifi && <Banner icon="wifi" message={t('videos.wifiRequired')} />}
      <ButtonRow>
        <Button
          {...secondaryProps}
          icon="logo-youtube"
          label={t('videos.values.link')}
          onPress={() => router.push('/videos/link')}
        />
        <Button
          {...secondaryProps}
          icon="cut"
          label={t('videos.values.clip')}
          onPress={() => router.push('/recordings?pick=clip')}
        />
      </ButtonRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.sm },
});
