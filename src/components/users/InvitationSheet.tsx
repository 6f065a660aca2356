import { setStringAsync as writeClipboard } from 'expo-clipboard';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type Svg from 'react-native-svg';

import type { Schemas } from '@core/api/types';
import { formatCode, formatFingerprint } from '@core/text/codes';
import { isolateLeftToRight } from '@core/text/direction';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { QrCode } from '@/components/ui/QrCode';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/hooks/useApi';
import { useTimeContext } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { type User, useShowInvitationOnTv } from '@/hooks/useUsers';
import { formatMoment } from '@/lib/schedule';
import { getServices } from '@/services';
import { showToast } from '@/stores/toasts';

const NO_BREAK_SPACE = '\u00A0';

interface InvitationSheetProps {
  user: User;
  invitation: Schemas['Invitation'];
  onClose: () => void;
}

export function InvitationSheet({ user, invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const { box } = useSession();
  const qrCodeRef = useRef<Svg>(null);
  const showOnTv = useShowInvitationOnTv();
  const details = {
    code: isolateLeftToRight(formatCode(invitation.code)),
    address: isolateLeftToRight(invitation.address),
    identity: isolateLeftToRight(formatFingerprint(invitation.certFingerprint)),
    expiry: formatMoment(invitation.expiresAt, useTimeContext()),
  };
  const message = `${t('users.invitation.message', { ...details, name: user.displayName, site: box.name })}\n\n${invitation.link}`;

  const shareInvitation = (imageDataUri?: string) =>
    getServices().messageSharing.shareMessage(message, imageDataUri).catch(showErrorToast);
  const shareQrCode = () =>
    // iOS wraps the base64 text in lines.
    qrCodeRef.current?.toDataURL((base64) =>
      shareInvitation(`data:image/png;base64,${base64.replace(/\s/g, '')}`),
    );

  async function copyInvitation(): Promise<void> {
    await writeClipboard(message);
    showToast({ message: t('users.invitation.copied') });
  }

  return (
    <Sheet title={user.displayName} subtitle={t(`users.values.${user.role}`)} onClose={onClose}>
      <Card>
        <QrCode value={invitation.link} label={t('users.invitation.qrCode')} ref={qrCodeRef} />
        <Row style={styles.codeRow}>
          <Column>
            <Text variant="eyebrow" color="textSecondary">
              {t('join.code')}
            </Text>
            <Text variant="numeral" selectable maxFontSizeMultiplier={1} style={styles.code}>
              {details.code}
            </Text>
          </Column>
          <Button
            isCompact
            variant="secondary"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={copyInvitation}
          />
        </Row>
        <Text variant="subhead" color="textSecondary" selectable>
          {`${t('join.address')}: ${details.address}\n${t('join.identity')}: ${details.identity.replaceAll(' ', NO_BREAK_SPACE)}`}
        </Text>
      </Card>
      <Column gap="sm">
        <Button
          icon="share-social"
          label={t('users.invitation.shareText')}
          onPress={shareInvitation}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('users.invitation.shareQrCode')}
            onPress={shareQrCode}
          />
          <Button
            variant="secondary"
            label={t('users.invitation.showOnTv')}
            isLoading={showOnTv.isPending}
            onPress={() =>
              showOnTv.mutate(invitation.id, {
                onSuccess: () => showToast({ message: t('users.invitation.shownOnTv') }),
              })
            }
          />
        </ButtonRow>
      </Column>
      <Hint>{t('users.invitation.validity', details)}</Hint>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, lineHeight: 34, letterSpacing: 1 },
  codeRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
