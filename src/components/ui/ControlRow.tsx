import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { Column, Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

/** A row that ends in a wide control, children. With large text the control moves below it. */
export function ControlRow({
  children,
  ...row
}: PropsWithChildren<Omit<ListRowProps, 'trailing'>>) {
  if (!useIsSingleColumn()) return <ListRow {...row} trailing={children} />;
  return (
    <Column>
      <ListRow {...row} />
      <Row style={styles.control}>{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  control: {
    justifyContent: 'flex-end',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
