import * as Linking from 'expo-linking';
import { setStringAsync } from 'expo-clipboard';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RecordLoader } from '@/components/records/RecordLoader';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/hooks/useApi';
import {
  type Channel,
  useAuthorizationPolling,
  useChannel,
  useDisconnectChannel,
} from '@/hooks/useChannel';
import { useColors } from '@/hooks/useColors';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { requestConfirmation } from '@/stores/confirmation';

import { ChannelConnectForm } from './ChannelConnectForm';

function ConnectedChannel({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const disconnect = useDisconnectChannel();

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('live.channel.disconnectTitle'),
      message: t('live.channel.disconnectMessage'),
      confirmLabel: t('live.channel.disconnectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) disconnect.mutate();
  }

  return (
    <Screen title={t('live.channel.title')}>
      <Card style={styles.card}>
        <Icon name="logo-youtube" color="dangerFill" size={56} />
        <Text variant="title" isCentered>
          {channel.title}
        </Text>
        <Badge tone="success" icon="checkmark-circle" label={t('live.channel.connected')} />
      </Card>
      <Hint>{t('live.channel.connectedHint')}</Hint>
      {status === 'cloud' && <Banner icon="wifi" message={t('common.errors.local_only')} />}
      <Button
        variant="plainDestructive"
        icon="unlink"
        label={t('live.channel.disconnect')}
        isDisabled={status !== 'local'}
        isLoading={disconnect.isPending}
        onPress={confirmDisconnect}
      />
    </Screen>
  );
}

function PendingAuthorization({ userCode, url }: { userCode: string; url: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cancel = useDisconnectChannel();
  useAuthorizationPolling();

  async function openGoogle(): Promise<void> {
    await setStringAsync(userCode);
    await Linking.openURL(url);
  }

  return (
    <Screen title={t('live.channel.title')}>
      <Card style={styles.card}>
        <Text isCentered>
          {t('live.channel.enterCode', { address: url.replace(/^https:\/\/(www\.)?/, '') })}
        </Text>
        <Text selectable variant="titleLarge" color="primary" isCentered style={styles.code}>
          {userCode}
        </Text>
        <Row>
          <ActivityIndicator color={colors.textSecondary} />
          <Text variant="subhead" color="textSecondary">
            {t('live.channel.waiting')}
          </Text>
        </Row>
      </Card>
      <Hint>{t('live.channel.codeHint')}</Hint>
      <Button
        icon="open-outline"
        label={t('live.channel.openGoogle')}
        onPress={() => openGoogle().catch(showErrorToast)}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={cancel.mutate} />
    </Screen>
  );
}

function renderChannel(channel: Channel) {
  if (channel.isConnected) return <ConnectedChannel channel={channel} />;
  if (channel.userCode && channel.verificationUrl) {
    return <PendingAuthorization userCode={channel.userCode} url={channel.verificationUrl} />;
  }
  return <ChannelConnectForm channel={channel} />;
}

export function ChannelScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('live.channel.title')} query={useChannel()}>
      {renderChannel}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl, gap: spacing.lg },
  code: { letterSpacing: 2, writingDirection: 'ltr' },
});
