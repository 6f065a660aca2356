import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { usePreviewFrame } from '@/hooks/usePreviewFrame';
import { usePreviewStatus } from '@/hooks/usePreviewStatus';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { PreviewImage } from './PreviewImage';

export function PreviewCard() {
  const { t } = useTranslation();
  const frame = usePreviewFrame();
  const status = usePreviewStatus(frame);
  const canEdit = usePermission('editContent');
  const isSingleColumn = useIsSingleColumn();
  const Layout = isSingleColumn ? Column : Row;
  return (
    <Card>
      <Touchable onPress={() => router.navigate('/preview')}>
        <Layout gap="md">
          <PreviewImage frame={frame} status={status} style={!isSingleColumn && styles.thumbnail} />
          <Column grows={!isSingleColumn} gap="xs">
            <Text variant="eyebrow" color={status === 'live' ? 'success' : 'textSecondary'}>
              {t('home.onTvNow')}
            </Text>
            <Text variant="headline" numberOfLines={3}>
              {status === 'live' ? frame?.title : t(`home.preview.${status}`)}
            </Text>
          </Column>
        </Layout>
      </Touchable>
      {canEdit && (
        <OnlineButton
          icon="add-circle"
          label={t('announcements.new')}
          onPress={() => router.push('/announcements/new')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: '52%' } });
