import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateTimeRow, PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { ChangeLogFilters } from '@/hooks/useChangeLog';
import { useDevices } from '@/hooks/useDevices';
import { useTranslation } from '@/hooks/useTranslation';
import { useUsers } from '@/hooks/useUsers';

interface ChangeFiltersProps {
  filters: ChangeLogFilters;
  onChange: (filters: ChangeLogFilters) => void;
}

function FilterRows({ filters, onChange }: ChangeFiltersProps) {
  const { t } = useTranslation();
  const users = [...(useUsers().data ?? []), ...(useUsers({ deleted: true }).data ?? [])];
  const devices = useDevices({ includeRevoked: true }).data ?? [];
  const allChoice = { value: undefined, label: t('changes.all') };
  return (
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
        placeholder={t('changes.all')}
        onChange={(date) => onChange({ ...filters, date })}
      />
    </Section>
  );
}

export function ChangeFilters({ filters, onChange }: ChangeFiltersProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = Object.values(filters).filter(Boolean).length;
  return (
    <>
      <ButtonRow>
        <Button
          isCompact
          variant={filterCount > 0 ? 'primary' : 'secondary'}
          icon="filter"
          label={filterCount > 0 ? `${t('changes.filter')} · ${filterCount}` : t('changes.filter')}
          onPress={() => setIsOpen(true)}
        />
        {filterCount > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t('changes.clearFilters')}
            onPress={() => onChange({})}
          />
        )}
      </ButtonRow>
      {isOpen && (
        <Sheet title={t('changes.filter')} onClose={() => setIsOpen(false)}>
          <FilterRows filters={filters} onChange={onChange} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
