import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface ActivityRowProps {
  leading?: ReactNode;
  title: string;
  /** One line each. Empty ones are left out. */
  details: (string | undefined)[];
  badge?: ReactNode;
  isMuted?: boolean;
  onPress: () => void;
}

/** A row with several detail lines and a badge below them. */
export function ActivityRow({
  leading,
  title,
  details,
  badge,
  isMuted,
  onPress,
}: ActivityRowProps) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {leading}
        <Column grows>
          <Text variant="headline" color={isMuted ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {details.filter(Boolean).map((line, index) => (
            <Text key={index} variant="subhead" color="textSecondary">
              {line}
            </Text>
          ))}
          {badge && <Row style={styles.badge}>{badge}</Row>}
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  badge: { marginTop: spacing.xs },
});
