import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '@core/text/direction';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radius } from '@/constants/theme';
import { showErrorToast } from '@/hooks/useApi';
import { useColors } from '@/hooks/useColors';
import { useLiveStill } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { appendLink, getShareText, type LiveSession } from '@/lib/live';
import { getServices } from '@/services';

export function ShareSheet({ session, onClose }: { session: LiveSession; onClose: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const siteName = useSession().box.name;
  const still = useLiveStill(session.id);
  const [text, setText] = useState(() => getShareText(session, siteName));
  const image = still.data?.image;
  const { platformUrl } = session;

  function shareBroadcast(): void {
    const { shareBroadcastLink, messageSharing } = getServices();
    const share = platformUrl ? shareBroadcastLink : messageSharing.shareMessage;
    share(appendLink(text, platformUrl), image).then(onClose, showErrorToast);
  }

  function openWhatsApp(): void {
    const message = encodeURIComponent(appendLink(text, platformUrl));
    Linking.openURL(`https://wa.me/?text=${message}`).then(onClose, showErrorToast);
  }

  return (
    <Sheet title={t('live.share.title')} onClose={onClose}>
      <Column gap="sm" align="center">
        <View style={[styles.still, { backgroundColor: colors.surfaceMuted }]}>
          {image && (
            <Image
              source={{ uri: image }}
              accessibilityLabel={t('live.share.still')}
              style={StyleSheet.absoluteFill}
            />
          )}
          {still.isLoading && <ActivityIndicator color={colors.textSecondary} />}
          {!image && !still.isLoading && <Icon name="image-outline" color="textSecondary" />}
        </View>
        <Text
          selectable
          variant="subhead"
          color={platformUrl ? 'primary' : 'textSecondary'}
          isCentered
        >
          {platformUrl ? isolateLeftToRight(platformUrl) : t('live.share.noLink')}
        </Text>
      </Column>
      <TextField multiline label={t('live.share.message')} value={text} onChangeText={setText} />
      {session.cameraId === null && <Hint>{t('live.share.returnHint')}</Hint>}
      <Button
        icon="share-social"
        label={t('live.share.send')}
        isLoading={still.isLoading}
        onPress={shareBroadcast}
      />
      {platformUrl && (
        <Button
          variant="secondary"
          icon="logo-whatsapp"
          label={t('live.share.sendByWhatsApp')}
          onPress={openWhatsApp}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  still: {
    width: 208,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
