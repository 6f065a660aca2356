import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** root has no way back, list has a back button above a large title, and form has Cancel. */
  variant?: 'root' | 'list' | 'form';
  action?: ReactNode;
  /** Replaces leaving the screen, for a step that has a previous step. */
  onBack?: () => void;
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, variant = 'list', action, onBack = navigateBack } = props;
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const largeTitle = (
    <Text role="heading" variant="titleLarge" style={styles.largeTitle}>
      {title}
    </Text>
  );
  if (variant === 'root') {
    return (
      <Row style={[styles.header, styles.root]}>
        {largeTitle}
        {action}
      </Row>
    );
  }
  if (variant === 'form') {
    return (
      <Row style={styles.header}>
        <Row style={styles.side}>
          <Button isCompact variant="plain" label={t('common.cancel')} onPress={onBack} />
        </Row>
        <Text role="heading" variant="headline" isCentered style={styles.formTitle}>
          {title}
        </Text>
        <Row style={[styles.side, styles.end, isSingleColumn && !action && styles.collapsed]}>
          {action}
        </Row>
      </Row>
    );
  }
  return (
    <Column gap="xs" style={styles.header}>
      <Row style={styles.spread}>
        <Button
          isCompact
          variant="plain"
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
        {action}
      </Row>
      <Row>{largeTitle}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  root: { minHeight: 64 },
  largeTitle: { flex: 1, paddingHorizontal: spacing.xs },
  formTitle: { flex: 1 },
  side: { minWidth: 64 },
  // With large text the title needs the width that would centre it.
  collapsed: { minWidth: 0 },
  end: { justifyContent: 'flex-end' },
  spread: { justifyContent: 'space-between' },
  back: { marginStart: -spacing.xs },
});
