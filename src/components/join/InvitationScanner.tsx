import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { darkColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { ColorSchemeOverride } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { type JoinTarget, parseInvitation } from '@/lib/invitation';
import { getServices } from '@/services';

interface InvitationScannerProps {
  /** Called once, with the first QR code that is an invitation. */
  onScan: (target: JoinTarget, content: string) => void;
  hint?: string;
  onUnavailable: () => void;
  onClose: () => void;
}

export function InvitationScanner({
  onScan,
  hint,
  onUnavailable,
  onClose,
}: InvitationScannerProps) {
  const { t } = useTranslation();
  const { View: CameraView } = getServices().scanner;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const hasScanned = useRef(false);
  useBackButton(onClose);

  function handleScan(text: string): void {
    const target = parseInvitation(text);
    if (!target) return setHasSeenOtherCode(true);
    if (hasScanned.current) return;
    hasScanned.current = true;
    void selectionAsync();
    onScan(target, text);
  }

  return (
    <ColorSchemeOverride value="dark">
      <ScreenFrame variant="root" title={t('join.scanTitle')}>
        <Column grows gap="lg" style={[styles.content, { paddingBottom }]}>
          <View style={styles.camera}>
            <CameraView onScan={handleScan} onUnavailable={onUnavailable} />
            <View style={styles.viewfinder} />
          </View>
          {hasSeenOtherCode && <Banner message={t('join.otherCode')} />}
          <Text isCentered>{hint ?? t('join.scanHint')}</Text>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Column>
      </ScreenFrame>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: darkColors.surface,
  },
  viewfinder: {
    width: 240,
    height: 240,
    borderRadius: radius.xl,
    borderWidth: 4,
    borderColor: darkColors.heroAccent,
    pointerEvents: 'none',
  },
});
