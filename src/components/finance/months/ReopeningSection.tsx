import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useReopenings } from '@/hooks/useFinance';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { useTranslation } from '@/hooks/useTranslation';

export function ReopeningSection({ yearMonth }: { yearMonth: string }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const reopenings = useReopenings(yearMonth).data?.items ?? [];
  if (reopenings.length === 0) return null;
  return (
    <Section title={t('finance.reopen.history')}>
      {reopenings.map(({ reopenedAt, reopenedByName, reopenReason }) => (
        <ListRow
          key={reopenedAt}
          icon="lock-open"
          tone="accent"
          title={reopenReason}
          subtitle={`${reopenedByName}\n${formatInstant(reopenedAt)}`}
        />
      ))}
    </Section>
  );
}
