/** Turns a change log row into sentences in the app's language. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Language, Schemas } from '@core/api/types';
import { getCurrency } from '@core/finance/currencies';
import { formatMoney } from '@core/finance/money';
import { getYearMonth } from '@core/schedule/calendar';
import { formatDate, formatTimeOfDay } from '@core/time/format';

import { formatMoment, type TimeContext } from './schedule';
import { createTranslator, findTranslation } from './translator';

export type Change = Schemas['ChangeLogResponse'];

export interface ChangeContext extends TimeContext {
  currency: string;
}

export interface FieldDescription {
  name: string;
  label: string;
  /** null for a field of a new record. */
  before: string | null;
  after: string;
}

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const DATE_OR_MONTH_PATTERN = /^\d{4}-\d\d(-\d\d)?$/;
// The summary of a dated record is its month, or starts with its date or its first and last dates.
const SUMMARY_DATES_PATTERN = /^\d{4}-\d\d$|^\d{4}-\d\d-\d\d( - \d{4}-\d\d-\d\d)?/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
// Text that users type in these fields is never an enum value or a date, whatever it looks like.
const FREE_TEXT_FIELD = /(title|name|body|note|text|topic|label|reason|location)$/i;
// An update that sets one of these flags is an action of its own, and has its own sentence.
const ACTION_FLAGS = ['used', 'revoked', 'archived', 'undone', 'done'] as const;

/** Formats 'YYYY-MM-DD' or 'YYYY-MM'. A date that does not exist is returned unchanged. */
function formatDateOrMonth(text: string, language: Language): string {
  if (!isValid(parseISO(text))) return text;
  return formatDate(text, text === getYearMonth(text) ? 'monthYear' : 'dayMonthYear', language);
}

function formatText(fieldName: string, text: string, context: ChangeContext): string {
  const { language } = context;
  if (FREE_TEXT_FIELD.test(fieldName)) return text;
  if (UUID_PATTERN.test(text)) return createTranslator(language)('changes.reference');
  if (TIME_PATTERN.test(text)) return formatTimeOfDay(text, language);
  if (DATE_OR_MONTH_PATTERN.test(text)) return formatDateOrMonth(text, language);
  if (TIMESTAMP_PATTERN.test(text) && isValid(parseISO(text))) return formatMoment(text, context);
  return findTranslation('values', text, language) ?? text;
}

function getFieldLabel(name: string, entity: string, { language }: ChangeContext): string {
  return (
    findTranslation('fields', name, language, entity) ??
    findTranslation('values', name, language) ??
    name
  );
}

function formatValue(
  fieldName: string,
  value: unknown,
  entity: string,
  context: ChangeContext,
): string {
  const t = createTranslator(context.language);
  if (value === null || value === '') return t('changes.empty');
  if (typeof value === 'boolean') return t(value ? 'changes.yes' : 'changes.no');
  if (typeof value === 'string') return formatText(fieldName, value, context);
  if (typeof value === 'number') {
    return fieldName.endsWith('Sen')
      ? formatMoney(value, getCurrency(context.currency))
      : String(value);
  }
  const parts = Array.isArray(value)
    ? value.map((item) => formatValue(fieldName, item, entity, context))
    : Object.entries(value as object).map(
        ([name, item]) =>
          `${getFieldLabel(name, entity, context)}: ${formatValue(name, item, entity, context)}`,
      );
  return parts.join(', ') || t('changes.empty');
}

function formatSummary(summary: string, language: Language): string {
  return summary.replace(SUMMARY_DATES_PATTERN, (dates) =>
    dates
      .split(' - ')
      .map((date) => formatDateOrMonth(date, language))
      .join(' - '),
  );
}

function getSentenceName({ action, changes }: Change) {
  if (action !== 'update') return action;
  return ACTION_FLAGS.find((flag) => changes[flag]?.after === true) ?? action;
}

export function describeChange(change: Change, { language }: ChangeContext): string {
  const { entity, userName } = change;
  const t = createTranslator(language);
  const summary = formatSummary(change.summary, language);
  const noun = findTranslation('entities', entity, language) ?? t('changes.record');
  return t(`changes.sentences.${getSentenceName(change)}`, {
    actor: userName === null ? t('changes.box') : userName || t('changes.firstAdmin'),
    subject: summary ? t('changes.subject', { noun, summary }) : noun,
  });
}

export function describeFields(
  { action, entity, changes }: Change,
  context: ChangeContext,
): FieldDescription[] {
  return Object.entries(changes).map(([name, { before, after }]) => ({
    name,
    label: getFieldLabel(name, entity, context),
    before: action === 'create' ? null : formatValue(name, before, entity, context),
    after: formatValue(name, after, entity, context),
  }));
}
