import { Button } from '@/components/ui/Button';
import { DateTimeRow, PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import type { ChangeLogFilters } from '@/hooks/useChangeLog';
import { useDevices } from '@/hooks/useDevices';
import { useTranslation } from '@/hooks/useTranslation';
import { useUsers } from '@/hooks/useUsers';

interface ChangeFiltersProps {
  filters: ChangeLogFilters;
  onChange: (filters: ChangeLogFilters) => void;
}

export function ChangeFilters({ filters, onChange }: ChangeFiltersProps) {
  const { t } = useTranslation();
  const users = [...(useUsers().data ?? []), ...(useUsers({ deleted: true }).data ?? [])];
  const devices = useDevices({ includeRevoked: true }).data ?? [];
  const allChoice = { value: undefined, label: t('changes.all') };
  return (
    <>
      <Section>
        <PickerRow
          icon="person"
          title={t('changes.user')}
          choices={[
            allChoice,
            ...users.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          value={filters.userId}
          onChange={(userId) => onChange({ ...filters, userId })}
        />
        <PickerRow
          icon="phone-portrait"
          title={t('changes.device')}
          choices={[
            allChoice,
            ...devices.map(({ id, name, user }) => ({
              value: id,
              label: name,
              description: user.displayName,
            })),
          ]}
          value={filters.deviceId}
          onChange={(deviceId) => onChange({ ...filters, deviceId })}
        />
        <DateTimeRow
          mode="date"
          title={t('changes.date')}
          value={filters.date ?? null}
          onChange={(date) => onChange({ ...filters, date })}
        />
      </Section>
      {Object.values(filters).some(Boolean) && (
        <Button
          isCompact
          variant="secondary"
          label={t('changes.clearFilters')}
          onPress={() => onChange({})}
        />
      )}
    </>
  );
}
