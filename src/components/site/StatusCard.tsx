import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type Tone, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface StatusCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

/** The one-line answer at the top of a screen. children are its buttons. */
export function StatusCard({ icon, tone, title, message, isBusy, children }: StatusCardProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Card>
      <Column gap="sm" align="center" aria-live="polite" style={styles.content}>
        <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
          {isBusy ? (
            <ActivityIndicator size="large" color={colors[foreground]} />
          ) : (
            <Icon name={icon} color={foreground} size={34} />
          )}
        </View>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  emblem: {
    width: 72,
    height: 72,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
