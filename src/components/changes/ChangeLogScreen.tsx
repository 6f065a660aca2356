import { useState } from 'react';

import { groupByDate } from '@core/schedule/calendar';
import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime } from '@core/time/site-time';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type ChangeLogFilters, useChangeLog } from '@/hooks/useChangeLog';
import { useTimeContext } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { type Change, describeChange, describeFields } from '@/lib/change-description';

import { ChangeFilters } from './ChangeFilters';

const ACTION_ICONS = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'pencil', tone: 'primary' },
  delete: { icon: 'trash', tone: 'danger' },
  restore: { icon: 'arrow-undo', tone: 'accent' },
  close: { icon: 'lock-closed', tone: 'neutral' },
  reopen: { icon: 'lock-open', tone: 'accent' },
  purge: { icon: 'trash', tone: 'neutral' },
} as const;

export function ChangeLogScreen() {
  const { t, language } = useTranslation();
  const context = { ...useTimeContext(), currency: useSession().box.currency };
  const [filters, setFilters] = useState<ChangeLogFilters>({});
  const [selectedChange, setSelectedChange] = useState<Change>();
  const changes = useChangeLog(filters);
  const datedChanges = (changes.data ?? []).map((change) => ({
    ...change,
    date: getSiteDate(change.at, context.timeZone),
  }));

  const renderRow = (change: Change) => (
    <ListRow
      {...ACTION_ICONS[change.action]}
      isSentence
      title={describeChange(change, context)}
      subtitle={joinDetails(
        formatTimeOfDay(getSiteTime(change.at, context.timeZone), language),
        change.deviceName,
      )}
      onPress={Object.keys(change.changes).length > 0 ? () => setSelectedChange(change) : undefined}
    />
  );

  return (
    <>
      <RecordListScreen
        title={t('changes.title')}
        query={changes}
        header={<ChangeFilters filters={filters} onChange={setFilters} />}
        sections={[...groupByDate(datedChanges)].map(([date, items]) => ({
          title: formatDate(date, 'full', language),
          items,
        }))}
        renderRow={renderRow}
        permission="manageUsers"
        empty={{
          icon: 'receipt',
          title: t('changes.emptyTitle'),
          message: t('changes.emptyMessage'),
        }}
      />
      {selectedChange && (
        <Sheet title={t('changes.detailsTitle')} onClose={() => setSelectedChange(undefined)}>
          <Text>{describeChange(selectedChange, context)}</Text>
          <Section>
            {describeFields(selectedChange, context).map(({ name, label, before, after }) => (
              <ListRow
                key={name}
                isField
                isSentence
                title={label}
                subtitle={
                  before === null
                    ? after
                    : `${t('changes.before', { value: before })}\n${t('changes.after', { value: after })}`
                }
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
