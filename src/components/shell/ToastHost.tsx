import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '@core/time/site-time';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/constants/colors';
import { radius, shadows, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { dismissToast, type Toast, useToasts } from '@/stores/toasts';

const LONG_DURATION_SECONDS = 10;
const SHORT_DURATION_SECONDS = 4;
const ICONS = { success: 'checkmark-circle', error: 'alert-circle', urgent: 'megaphone' } as const;

function ToastView({ id, message, tone = 'success', action }: Toast) {
  const { t } = useTranslation();
  const colors = useColors();
  const isBrief = tone === 'success' && !action;
  const [remainingSeconds, setRemainingSeconds] = useState(
    isBrief ? SHORT_DURATION_SECONDS : LONG_DURATION_SECONDS,
  );
  const { foreground, background } = tone === 'success' ? tones.inverse : tones.urgent;
  const actionColor = tone === 'success' ? 'inverseAction' : foreground;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    if (remainingSeconds <= 0) dismissToast(id);
  }, [remainingSeconds, id]);

  return (
    <Row
      gap="md"
      style={[
        styles.toast,
        { backgroundColor: colors[background], borderColor: colors.heroControl },
        isBrief && styles.passive,
      ]}
    >
      {action ? (
        <View aria-hidden style={[styles.countdown, { borderColor: colors[actionColor] }]}>
          <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.2}>
            {remainingSeconds}
          </Text>
        </View>
      ) : (
        <Icon name={ICONS[tone]} color={foreground} size={24} />
      )}
      <Text variant="subhead" color={foreground} style={styles.message}>
        {message}
      </Text>
      {!isBrief && !action && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={() => dismissToast(id)}
          style={styles.dismiss}
        >
          <Icon name="close" color={foreground} size={24} />
        </Touchable>
      )}
      {action && (
        <Touchable
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        >
          <Text variant="headline" color={actionColor}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Toasts with an action sit at the bottom, within reach. The others sit at the top. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }) {
  const toasts = useToasts((state) => state.toasts);
  const insets = useSafeAreaInsets();
  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + sizes.toastOffset };
  return (
    <View style={[styles.host, position]}>
      {toasts
        .filter((toast) => edge === (toast.action ? 'bottom' : 'top'))
        .map((toast) => (
          <ToastView key={toast.id} {...toast} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    boxShadow: shadows.overlay,
  },
  passive: { pointerEvents: 'none' },
  dismiss: { alignItems: 'center', marginHorizontal: -spacing.md },
  countdown: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
