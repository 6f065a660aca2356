import { StyleSheet } from 'react-native';

import type { Schemas } from '@core/api/types';

import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { type Entry, useEntryHistory } from '@/hooks/useFinance';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { useChangeDescriber } from './useChangeDescriber';

type Change = Pick<
  Schemas['ChangeLogResponse'],
  'action' | 'userName' | 'deviceName' | 'at' | 'changes'
>;

const ACTION_KEYS: Partial<Record<Change['action'], 'createdBy' | 'deletedBy' | 'restoredBy'>> = {
  create: 'createdBy',
  delete: 'deletedBy',
  restore: 'restoredBy',
};

/** The entry itself names its author and last editor, so these show offline too. */
function listOwnChanges({ createdByName, createdAt, updatedByName, updatedAt }: Entry): Change[] {
  const shared = { deviceName: null, changes: {} };
  const creation: Change = { ...shared, action: 'create', userName: createdByName, at: createdAt };
  if (updatedAt === null) return [creation];
  return [{ ...shared, action: 'update', userName: updatedByName, at: updatedAt }, creation];
}

export function EntryHistory({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const describeChanges = useChangeDescriber();
  const { data } = useEntryHistory(entry.id);
  const history: Change[] = data?.length ? data : listOwnChanges(entry);
  return (
    <Section title={t('finance.entry.history')}>
      {history.map(({ action, userName, deviceName, at, changes }, index) => (
        <Column key={index} gap="xs" style={styles.row}>
          <Text variant="headline">
            {t(`finance.entry.${ACTION_KEYS[action] ?? 'changedBy'}`, { name: userName ?? '' })}
          </Text>
          {action === 'update' &&
            describeChanges(changes).map((description) => (
              <Text key={description}>{description}</Text>
            ))}
          <Text variant="subhead" color="textSecondary">
            {[formatInstant(at), deviceName].filter(Boolean).join('\n')}
          </Text>
        </Column>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
