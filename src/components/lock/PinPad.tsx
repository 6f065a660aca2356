import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCardStyle } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { PIN_LENGTH } from '@/lib/app-lock';

const DIGIT_ROWS = ['123', '456', '789'];

export function PinActionKey({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, styles.plainKey]}>
      <Icon name={icon} size={28} color="primary" />
      <Text variant="caption" color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface PinPadProps extends PropsWithChildren {
  eyebrow?: string;
  title: string;
  subtitle?: string;
  error?: string;
  isDisabled?: boolean;
  /** Resolves to false if the PIN was refused. */
  onComplete: (pin: string) => Promise<boolean>;
  extraKey?: ReactNode;
}

/** A full screen that collects a six-digit PIN. children go below the keys. */
export function PinPad({
  eyebrow,
  title,
  subtitle,
  error,
  isDisabled,
  onComplete,
  extraKey,
  children,
}: PinPadProps) {
  const { t, direction } = useTranslation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  const { top, bottom } = useSafeAreaInsets();
  const [pin, setPin] = useState('');
  // A keypad is never mirrored.
  const leftToRight = { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' } as const;

  async function appendDigit(digit: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    void selectionAsync();
    setPin(pin + digit);
    if (pin.length + 1 < PIN_LENGTH) return;
    const isAccepted = await onComplete(pin + digit).finally(() => setPin(''));
    if (!isAccepted) void notificationAsync(NotificationFeedbackType.Error);
  }

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => appendDigit(digit)}
      style={[cardStyle, styles.key]}
    >
      <Text variant="numeral" color={isDisabled ? 'border' : 'text'} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.screen,
        { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg },
      ]}
    >
      <Column gap="sm" align="center">
        <Logo size={72} />
        <Text variant="eyebrow" color="accentText" isCentered style={styles.eyebrow}>
          {eyebrow}
        </Text>
        <Text role="heading" variant="titleLarge" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {subtitle}
        </Text>
        <Row
          gap="lg"
          accessible
          role="img"
          aria-label={t('lock.digitCount', { entered: pin.length })}
          style={[styles.dots, leftToRight]}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < pin.length
                  ? { backgroundColor: colors.primary, borderColor: colors.primary }
                  : { borderColor: colors.border },
              ]}
            />
          ))}
        </Row>
        <Text variant="label" color="danger" isCentered aria-live="assertive" style={styles.error}>
          {error}
        </Text>
      </Column>
      <Column gap="md">
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits} gap="md" style={leftToRight}>
            {[...digits].map(renderDigit)}
          </Row>
        ))}
        <Row gap="md" style={leftToRight}>
          {extraKey || <View style={[styles.key, styles.plainKey]} />}
          {renderDigit('0')}
          <PinActionKey
            icon="backspace-outline"
            label={t('common.delete')}
            onPress={() => setPin(pin.slice(0, -1))}
          />
        </Row>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: spacing.xxl },
  eyebrow: { marginTop: spacing.sm },
  dots: { marginTop: spacing.lg },
  dot: { width: 20, height: 20, borderRadius: radius.full, borderWidth: 2 },
  error: { minHeight: 40 },
  key: { flex: 1, minHeight: 72, alignItems: 'center' },
  // Takes the same width as a digit key, which has a border.
  plainKey: { paddingHorizontal: 1 },
  digit: { fontSize: 30, lineHeight: 38 },
});
