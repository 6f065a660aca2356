import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Hint } from './Section';
import { Text } from './Text';

export interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <Column gap="sm">
      {label && (
        <Text variant="label" style={styles.inset}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs" role="alert" aria-live="polite" style={styles.inset}>
          <Icon name="alert-circle" color="danger" size={18} />
          <Text variant="subhead" color="danger" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && <Hint>{hint}</Hint>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  error: { flex: 1 },
});
