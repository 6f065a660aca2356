import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { useUpdateImport } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimetableImport } from '@/lib/timetable';

import { SourcePreview } from './SourcePreview';
import { useMonthChoices } from './useMonthChoices';

export function MonthQuestionScreen({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const update = useUpdateImport(timetable.id);
  const choices = useMonthChoices(timetable);
  const [yearMonth, setYearMonth] = useState(timetable.suggestedYearMonth);
  const footer = (
    <OnlineButton
      label={t('common.continue')}
      isLoading={update.isPending}
      onPress={() => update.mutate({ yearMonth })}
    />
  );
  return (
    <Screen title={t('timetable.month.question')} footer={footer}>
      <SourcePreview timetable={timetable} />
      <Banner tone="primary" message={t('timetable.month.missing')} />
      <ChoiceList choices={choices} value={yearMonth} onChange={setYearMonth} />
    </Screen>
  );
}
