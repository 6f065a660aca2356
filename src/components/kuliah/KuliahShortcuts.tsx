import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

const READER_SHORTCUTS = [
  { href: '/speakers', icon: 'person', label: 'kuliah.speakers.title' },
  { href: '/kitabs', icon: 'library', label: 'kuliah.kitabs.title' },
] as const;

const EDITOR_SHORTCUTS = [
  ...READER_SHORTCUTS,
  { href: '/kuliah/import', icon: 'scan', label: 'kuliah.importTimetable' },
  { href: '/kuliah/suspensions', icon: 'pause', label: 'kuliah.suspensions.title' },
] as const;

export function KuliahShortcuts() {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  // Large labels need the icons' width, and four lines would push the list off the screen.
  const showsIcons = !useIsSingleColumn();
  const shortcuts = usePermission('editContent') ? EDITOR_SHORTCUTS : READER_SHORTCUTS;
  return (
    <Row align="stretch" style={styles.grid}>
      {shortcuts.map(({ href, icon, label }) => (
        <Touchable
          key={href}
          onPress={() => router.push(href)}
          style={[cardStyle, styles.shortcut]}
        >
          {showsIcons && <IconBox name={icon} tone="accent" />}
          <Text variant="label" isCentered={!showsIcons} style={styles.label}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  shortcut: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  label: { flex: 1 },
});
