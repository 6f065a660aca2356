/** The session form's rules, and its conversion to and from the API's fields. */
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Language } from '@core/api/types';
import { getWeekdayOrdinal, isLastWeekdayOfMonth } from '@core/schedule/calendar';
import type { KuliahSession, RepeatRule } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { dateSchema, isEndAfterStart, startSchema } from './activities';
import { createTranslator } from './translator';
import { createTextSchema, withMessage } from './validation';

const ORDINAL_KEYS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

export const sessionFormSchema = z
  .object({
    date: dateSchema,
    start: startSchema,
    endTime: z.string().nullable(),
    topic: createTextSchema(fieldLimits.KuliahSessionCreate.topic),
    speakerId: z.string().nullable(),
    kitabId: z.string().nullable(),
    status: z.enum(['scheduled', 'postponed', 'cancelled']),
    ignoresSuspension: z.boolean(),
    repeat: z.enum(['none', 'weekly', 'monthly', 'monthlyLast']),
    until: dateSchema.nullable(),
    scope: z.enum(['single', 'following']),
  })
  .refine(isEndAfterStart, {
    ...withMessage('common.schedule.endBeforeStart'),
    path: ['endTime'],
  })
  .refine(({ repeat, date }) => repeat === 'none' || listRepeatRules(date).includes(repeat), {
    ...withMessage('kuliah.repeat.chooseAgain'),
    path: ['repeat'],
  })
  .refine(({ repeat, date, until }) => repeat === 'none' || !until || until >= date, {
    ...withMessage('common.schedule.endBeforeStart'),
    path: ['until'],
  });

export type SessionFormValues = z.infer<typeof sessionFormSchema>;

/** Returns the values of a new session on date, with the details of template if one is given. */
export function buildNewSessionValues(date: string, template?: KuliahSession): SessionFormValues {
  return {
    date,
    start: template
      ? { afterPrayer: template.afterPrayer, time: template.startTime }
      : { afterPrayer: 'maghrib', time: null },
    endTime: template?.endTime ?? null,
    topic: template?.topic ?? '',
    speakerId: template?.speakerId ?? null,
    kitabId: template?.kitabId ?? null,
    status: 'scheduled',
    ignoresSuspension: false,
    repeat: 'none',
    until: null,
    scope: 'single',
  };
}

export function buildSessionValues(session: KuliahSession): SessionFormValues {
  const { date, status, ignoresSuspension } = session;
  return { ...buildNewSessionValues(date, session), status, ignoresSuspension };
}

/** Returns the fields that a session and a series have in common. */
export function toKuliahDetails(values: SessionFormValues) {
  const { date, topic, speakerId, kitabId, start, endTime, ignoresSuspension } = values;
  return {
    date,
    topic,
    speakerId,
    kitabId,
    ignoresSuspension,
    afterPrayer: start.afterPrayer,
    startTime: start.time,
    endTime: start.time ? endTime : null,
  };
}

export function listRepeatRules(date: string): RepeatRule[] {
  return isLastWeekdayOfMonth(date) ? ['weekly', 'monthly', 'monthlyLast'] : ['weekly', 'monthly'];
}

/** Returns 'Setiap Isnin' or 'Isnin ketiga setiap bulan'. */
export function describeRepeat(rule: RepeatRule, firstDate: string, language: Language): string {
  const t = createTranslator(language);
  const weekday = formatDate(firstDate, 'weekday', language);
  if (rule === 'weekly') return t('kuliah.repeat.weekly', { weekday });
  const ordinalKey = rule === 'monthly' ? ORDINAL_KEYS[getWeekdayOrdinal(firstDate) - 1] : 'last';
  const ordinal = t(`kuliah.repeat.ordinals.${ordinalKey ?? 'last'}`);
  return t('kuliah.repeat.monthly', { weekday, ordinal });
}
