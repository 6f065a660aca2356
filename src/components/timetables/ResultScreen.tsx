import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';

import { StepIndicator } from './StepIndicator';

const FIGURES = [
  { name: 'leftOutCount', icon: 'remove-circle', tone: 'danger' },
  { name: 'duplicateCount', icon: 'checkmark-done', tone: 'neutral' },
  { name: 'replacedCount', icon: 'swap-horizontal', tone: 'accent' },
  { name: 'newSpeakerCount', icon: 'person-add', tone: 'primary' },
  { name: 'newKitabCount', icon: 'book', tone: 'primary' },
] as const;

interface ResultScreenProps {
  result: Schemas['TimetableSaveResult'];
  onReview: () => void;
}

export function ResultScreen({ result, onReview }: ResultScreenProps) {
  const { t } = useTranslation();
  const figures = FIGURES.filter(({ name }) => result[name] > 0);
  const footer = (
    <>
      {result.leftOutCount > 0 && (
        <Button variant="secondary" label={t('timetable.result.review')} onPress={onReview} />
      )}
      <Button
        icon="checkmark"
        label={t('common.done')}
        onPress={() => router.dismissTo('/kuliah')}
      />
    </>
  );
  return (
    <Screen title={t('timetable.title')} variant="root" footer={footer}>
      <StepIndicator step="save" />
      <EmptyState
        icon="checkmark-circle"
        title={t('timetable.result.title', { count: result.savedCount })}
        message={t('timetable.result.message')}
      />
      {figures.length > 0 && (
        <Section>
          {figures.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`timetable.result.${name}`)}
              value={String(result[name])}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
