import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';

import type { Schemas } from '@core/api/types';
import { formatMonthRange } from '@core/finance/months';
import { formatDate } from '@core/time/format';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCloseMonth, useClosePreview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/stores/toasts';

import { EntryRow } from '../entries/EntryRow';
import { StatementCard } from './StatementCard';

export function CloseMonthScreen() {
  const { t, language } = useTranslation();
  const { yearMonth } = useLocalSearchParams<{ yearMonth: string }>();
  const query = useClosePreview(yearMonth);
  const { mutate: closeMonth, isPending, error } = useCloseMonth(yearMonth);
  const preview = query.data;
  const month = formatDate(yearMonth, 'monthYear', language);

  function finishClosing(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: t('finance.close.done', { month }) });
    navigateBack();
  }

  const footer = preview && (
    <>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <OnlineButton
        icon="lock-closed"
        label={t('finance.close.confirm', { month })}
        isDisabled={preview.pendingEntries.length > 0}
        isLoading={isPending}
        onPress={() => closeMonth(preview.digest, { onSuccess: finishClosing })}
      />
    </>
  );
  return (
    <Screen variant="form" title={t('finance.close.title')} footer={footer}>
      <QueryView query={query}>{(data) => <CloseSummary preview={data} />}</QueryView>
    </Screen>
  );
}

function CloseSummary({ preview }: { preview: Schemas['ClosePreview'] }) {
  const { t, language } = useTranslation();
  const { statement, emptyMonths, pendingEntries } = preview;
  const { firstMonth, lastMonth } = statement;
  const emptyMonthNames = emptyMonths.map((month) => formatDate(month, 'monthYear', language));
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="title" isCentered>
          {formatMonthRange(firstMonth, lastMonth, language)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('finance.close.message')}
        </Text>
      </Column>
      {pendingEntries.length > 0 && (
        <>
          <Banner
            tone="danger"
            title={t('finance.close.blockedTitle')}
            message={t('finance.close.blockedMessage')}
          />
          <Section>
            {pendingEntries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                showsDate
                onPress={() => router.push(`/finance-entries/${entry.id}`)}
              />
            ))}
          </Section>
        </>
      )}
      {firstMonth !== lastMonth && (
        <Banner tone="primary" message={t('finance.close.includesEarlier')} />
      )}
      {emptyMonths.length > 0 && (
        <Banner title={t('finance.close.emptyMonths')} message={emptyMonthNames.join(' · ')} />
      )}
      <StatementCard statement={statement} />
    </>
  );
}
