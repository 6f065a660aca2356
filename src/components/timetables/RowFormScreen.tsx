import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { FormTextField, useFormField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SessionTimeField } from '@/components/kuliah/SessionTimeField';
import { Field } from '@/components/ui/Field';
import { DateTimeRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useKitabs } from '@/hooks/useKitabs';
import { useSpeakers } from '@/hooks/useSpeakers';
import { usePutRow, useSetRowExclusion } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import {
  findRowPicture,
  needsAttention,
  type RowFormInput,
  rowFormSchema,
  type RowPicture,
  type TimetableImport,
  toRowFields,
  toRowFormInput,
} from '@/lib/timetable';

import { ImportLoader } from './ImportLoader';
import { NameField } from './NameField';
import { isStrip, RowCrop } from './RowCrop';
import { RowProblems } from './RowProblems';

const STRIP_HEIGHT = 48;
const CELL_WIDTH = 240;

/** A table's row scrolls sideways, so that its text stays large enough to read. */
function LargeCrop({ picture }: { picture: RowPicture }) {
  if (!isStrip(picture)) return <RowCrop picture={picture} style={styles.cell} />;
  return (
    <ScrollView horizontal persistentScrollbar style={styles.scroll}>
      <RowCrop picture={picture} style={{ width: STRIP_HEIGHT * picture.aspectRatio }} />
    </ScrollView>
  );
}

function createEmptyInput({ defaultPrayer }: TimetableImport): RowFormInput {
  const start = { afterPrayer: defaultPrayer, time: null };
  return { date: null, start, endTime: null, speakerName: '', kitabTitle: '', topic: '' };
}

function RowForm({ timetable, rowId }: { timetable: TimetableImport; rowId: string }) {
  const { t } = useTranslation();
  const row = timetable.rows.find(({ id }) => id === rowId);
  const picture = row && findRowPicture(timetable, row);
  const putRow = usePutRow(timetable.id, { handlesErrors: true });
  const exclusion = useSetRowExclusion(timetable.id);
  const speakers = useSpeakers().data ?? [];
  const kitabs = useKitabs().data ?? [];
  const form = useZodForm(rowFormSchema, row ? toRowFormInput(row) : createEmptyInput(timetable));
  const { control } = form;

  const date = useWatch({ control, name: 'date' });
  const dateField = useFormField({ control, name: 'date' });

  function excludeRow(): Promise<boolean> {
    return new Promise((resolve) =>
      exclusion.mutate(
        { rowId, isExcluded: true },
        { onSettled: (updated) => resolve(Boolean(updated)) },
      ),
    );
  }

  return (
    <FormScreen
      title={t(row ? 'timetable.form.editTitle' : 'timetable.form.addTitle')}
      form={form}
      permission="editContent"
      submitLabel={t('common.done')}
      onSubmit={(values) => putRow.mutateAsync({ rowId, body: toRowFields(values, row) })}
      onDelete={row?.status === 'valid' || row?.status === 'invalid' ? excludeRow : undefined}
    >
      {picture && (
        <Field label={t('timetable.form.source')}>
          <LargeCrop picture={picture} />
        </Field>
      )}
      {row && needsAttention(row) && <RowProblems row={row} />}
      <Field error={dateField.error}>
        <Section>
          <DateTimeRow
            mode="date"
            title={t('schedule.fields.date')}
            value={date}
            initialValue={`${timetable.yearMonth ?? timetable.suggestedYearMonth}-01`}
            onChange={dateField.onChange}
          />
        </Section>
      </Field>
      <SessionTimeField control={control} startName="start" endName="endTime" />
      <NameField
        control={control}
        name="speakerName"
        label={t('timetable.form.speaker')}
        savedNames={speakers.map(({ name }) => name)}
        printedName={row?.speakerName}
      />
      <NameField
        control={control}
        name="kitabTitle"
        label={t('timetable.form.kitab')}
        savedNames={kitabs.map(({ title }) => title)}
        printedName={row?.kitabTitle}
      />
      <FormTextField control={control} name="topic" label={t('kuliah.optionalTopic')} />
    </FormScreen>
  );
}

export function RowFormScreen() {
  const { rowId } = useLocalSearchParams<{ rowId: string }>();
  return (
    <ImportLoader>{(timetable) => <RowForm timetable={timetable} rowId={rowId} />}</ImportLoader>
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, alignSelf: 'center' },
  scroll: { flexGrow: 0 },
});
