import { isolateLeftToRight } from '@core/text/direction';

import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type CloudLink, useCloudStatus, useUnlinkRelay } from '@/hooks/useCloudLink';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatMoment } from '@/lib/schedule';
import { requestConfirmation } from '@/stores/confirmation';

import { describeErrorCode } from '../error-text';
import { StatusCard } from '../StatusCard';
import { LinkCodeForm } from './LinkCodeForm';

const STATUS_STYLES = {
  connecting: { icon: 'cloud', tone: 'primary', isBusy: true },
  connected: { icon: 'cloud-done', tone: 'success' },
  failed: { icon: 'cloud-offline', tone: 'danger' },
} as const;

function Capabilities() {
  const { t } = useTranslation();
  return (
    <Section hint={t('site.cloud.privacy')}>
      <ListRow
        icon="globe"
        tone="success"
        title={t('site.cloud.anywhere')}
        subtitle={t('site.cloud.anywhereList')}
      />
      <ListRow
        icon="wifi"
        title={t('site.cloud.localOnly')}
        subtitle={t('site.cloud.localOnlyList')}
      />
    </Section>
  );
}

function LinkedRelay({ link }: { link: CloudLink }) {
  const { t } = useTranslation();
  const unlinkRelay = useUnlinkRelay();
  const since = t('site.cloud.since', {
    moment: formatMoment(link.statusChangedAt, useTimeContext()),
  });

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('site.cloud.unlinkTitle'),
      message: t('site.cloud.unlinkMessage'),
      confirmLabel: t('site.cloud.unlinkConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) unlinkRelay.mutate();
  }

  return (
    <>
      <StatusCard
        {...STATUS_STYLES[link.status]}
        title={t(`site.cloud.status.${link.status}`)}
        message={link.errorCode ? `${describeErrorCode(link.errorCode)}\n${since}` : since}
      />
      <Section>
        <ListRow
          icon="server"
          title={t('site.cloud.relay')}
          subtitle={isolateLeftToRight(link.address)}
        />
      </Section>
      <Capabilities />
      <OnlineButton
        variant="plainDestructive"
        icon="unlink"
        label={t('site.cloud.unlink')}
        isLoading={unlinkRelay.isPending}
        onPress={confirmUnlink}
      />
    </>
  );
}

function UnlinkedRelay() {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon="cloud"
        tone="primary"
        title={t('site.cloud.emptyTitle')}
        message={t('site.cloud.emptyMessage')}
      />
      <LinkCodeForm />
      <Capabilities />
    </>
  );
}

export function CloudScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('connection.cloudLink')} isRefreshable>
      <QueryView query={useCloudStatus()}>
        {({ link }) => (link ? <LinkedRelay link={link} /> : <UnlinkedRelay />)}
      </QueryView>
    </Screen>
  );
}
