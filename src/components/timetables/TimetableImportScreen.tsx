import { useState } from 'react';

import type { Schemas } from '@core/api/types';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { useTimetableImport } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';
import type { TimetableImport } from '@/lib/timetable';

import { ImportLoader } from './ImportLoader';
import { MonthQuestionScreen } from './MonthQuestionScreen';
import { ProgressCard } from './ProgressCard';
import { ResultScreen } from './ResultScreen';
import { ReviewScreen } from './ReviewScreen';
import { openCorners } from './routes';
import { StepIndicator } from './StepIndicator';

const POLL_INTERVAL_MS = 1_000;

function ReadingScreen({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  useTimetableImport(timetable.id, POLL_INTERVAL_MS);
  const total = timetable.pages.length;
  const number = Math.min(timetable.readPageCount + 1, total);
  const isQueued = timetable.status === 'queued';
  const readingTitle =
    total > 1 ? t('timetable.reading.page', { number, total }) : t('timetable.reading.title');
  return (
    <Screen title={t('timetable.title')}>
      <StepIndicator step="check" />
      <ProgressCard
        title={isQueued ? t('timetable.reading.queued') : readingTitle}
        message={t('timetable.reading.hint')}
        fraction={isQueued ? 0.05 : (number - 0.5) / total}
      />
    </Screen>
  );
}

function FailureScreen({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const failure = timetable.failure ?? 'reader_error';
  const canMarkCorners = failure === 'not_found';
  return (
    <Screen title={t('timetable.title')}>
      <EmptyState
        icon={canMarkCorners ? 'scan' : 'alert-circle'}
        title={t(`timetable.failures.${failure}.title`)}
        message={t(`timetable.failures.${failure}.message`)}
      >
        {canMarkCorners && (
          <OnlineButton
            icon="crop"
            label={t('timetable.corners.title')}
            onPress={() => openCorners(timetable.id, 0)}
          />
        )}
        <Button
          variant="secondary"
          label={t('timetable.failures.pickAnother')}
          onPress={navigateBack}
        />
      </EmptyState>
    </Screen>
  );
}

/** Shows the step that the import has reached. */
export function TimetableImportScreen() {
  const [result, setResult] = useState<Schemas['TimetableSaveResult']>();

  function renderStep(timetable: TimetableImport) {
    if (result) return <ResultScreen result={result} onReview={() => setResult(undefined)} />;
    if (timetable.status === 'failed') return <FailureScreen timetable={timetable} />;
    if (timetable.status !== 'ready') return <ReadingScreen timetable={timetable} />;
    if (timetable.rows.some((row) => row.errors.includes('missing_month'))) {
      return <MonthQuestionScreen timetable={timetable} />;
    }
    return <ReviewScreen timetable={timetable} onSaved={setResult} />;
  }

  return <ImportLoader>{renderStep}</ImportLoader>;
}
