import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/theme';

import { Divider, useCardStyle } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function SectionTitle({ title, color = 'textSecondary', trailing }: SectionTitleProps) {
  return (
    <Row style={styles.inset}>
      <Text role="heading" variant="eyebrow" color={color} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

export function Hint({ children }: PropsWithChildren) {
  return (
    <Text variant="subhead" color="textSecondary" style={styles.inset}>
      {children}
    </Text>
  );
}

interface SectionProps extends PropsWithChildren {
  title?: string;
  trailing?: ReactNode;
  hint?: string;
}

/** A card of rows with dividers between them. */
export function Section({ title, trailing, hint, children }: SectionProps) {
  return (
    <Column gap="sm">
      {title && <SectionTitle title={title} trailing={trailing} />}
      <View style={[useCardStyle(), styles.card]}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {hint && <Hint>{hint}</Hint>}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  card: { overflow: 'hidden' },
});
