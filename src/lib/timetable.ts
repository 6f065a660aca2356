/** The types and form rules of a timetable import. */
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Schemas } from '@core/api/types';
import { formatClockTime } from '@core/time/format';

import { dateSchema, isEndAfterStart, startSchema } from './activities';
import { createTextSchema, withMessage } from './validation';

export type TimetableImport = Schemas['TimetableImportResponse'];
export type TimetableRow = Schemas['TimetableRowResponse'];
export type TimetableRowFields = Schemas['TimetableRowFields'];

const limits = fieldLimits.TimetableRowFields;

export const rowFormSchema = z
  .object({
    date: z
      .string()
      .nullable()
      .pipe(z.string(withMessage('timetable.form.dateRequired')).pipe(dateSchema)),
    start: startSchema.refine(
      ({ afterPrayer, time }) => afterPrayer || time,
      withMessage('timetable.form.startRequired'),
    ),
    endTime: z.string().nullable(),
    speakerName: createTextSchema(limits.speakerName),
    kitabTitle: createTextSchema(limits.kitabTitle),
    topic: createTextSchema(limits.topic),
  })
  .refine(({ speakerName, kitabTitle, topic }) => speakerName || kitabTitle || topic, {
    path: ['speakerName'],
    ...withMessage('timetable.problems.missing_speaker'),
  })
  .refine(isEndAfterStart, {
    path: ['endTime'],
    ...withMessage('common.schedule.endBeforeStart'),
  });

export type RowFormInput = z.input<typeof rowFormSchema>;
export type RowFormValues = z.output<typeof rowFormSchema>;

/** The form shows the matched names, which are the ones that would be saved. */
export function toRowFormInput(row: TimetableRow): RowFormInput {
  return {
    date: row.date,
    start: { afterPrayer: row.afterPrayer, time: row.startTime },
    endTime: row.endTime,
    speakerName: row.speaker?.name ?? '',
    kitabTitle: row.kitab?.name ?? '',
    topic: row.topic,
  };
}

/** The box reads start text as timetables print it, where "07:40" can mean the evening. */
function formatUnambiguousTime(time: string): string {
  return `${formatClockTime(time)} ${time < '12:00' ? 'am' : 'pm'}`;
}

/** A row that used the default prayer keeps doing so until its start is changed. */
export function toRowFields(
  { start, endTime, ...fields }: RowFormValues,
  row?: TimetableRow,
): TimetableRowFields {
  if (start.afterPrayer) {
    const usesDefault = row?.startText === '' && row.afterPrayer === start.afterPrayer;
    return { ...fields, startText: usesDefault ? '' : start.afterPrayer };
  }
  const times = [start.time, endTime].filter((time) => time !== null);
  return { ...fields, startText: times.map(formatUnambiguousTime).join(' - ') };
}

export function needsAttention(row: TimetableRow): boolean {
  return row.errors.length > 0 || row.warnings.length > 0;
}

export function countRows(rows: TimetableRow[]) {
  const validRows = rows.filter((row) => row.status === 'valid');
  return {
    valid: validRows.length,
    uncertain: validRows.filter(needsAttention).length,
    invalid: rows.filter((row) => row.status === 'invalid').length,
    duplicate: rows.filter((row) => row.status === 'duplicate').length,
  };
}

/** Returns the rectified image that holds the row, and the row's region in it. */
export function findRowPicture(timetable: TimetableImport, { region }: TimetableRow) {
  const image = region && timetable.pages[region.pageIndex]?.rectified;
  if (!region || !image) return null;
  return { image, region, aspectRatio: (image.aspectRatio * region.width) / region.height };
}

export type RowPicture = NonNullable<ReturnType<typeof findRowPicture>>;
