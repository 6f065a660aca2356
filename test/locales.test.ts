import { ar } from '@/constants/locales/ar';
import { en } from '@/constants/locales/en';
import { ms } from '@/constants/locales/ms';
import { createTranslator, findTranslation } from '@/lib/translator';

import openApi from '../server/openapi.json';

/** Maps each key to its placeholders. A plural counts as its `other` form. */
function listPlaceholders(tree: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(tree).flatMap(([key, value]) => {
    if (typeof value === 'string')
      return [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].sort()]];
    const isPlural = Object.keys(value).every((name) =>
      /^(zero|one|two|few|many|other)$/.test(name),
    );
    return Object.entries(
      listPlaceholders(
        isPlural && value.other ? { other: value.other } : value,
        `${prefix}${key}.`,
      ),
    );
  });
  return Object.fromEntries(entries);
}

test.each([
  ['English', en],
  ['Arabic', ar],
])('%s has the same keys and placeholders as Malay', (_name, translation) => {
  expect(listPlaceholders(translation)).toEqual(listPlaceholders(ms));
});

test('every error code of the server has a text', () => {
  const codes = openApi.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !findTranslation('errors', code, 'ms'))).toEqual([]);
});

test('every entity and field of the change log has a name', () => {
  const unnamed = Object.entries(openApi['x-logged-fields']).flatMap(([entity, fields]) => [
    ...(findTranslation('entities', entity, 'ms') ? [] : [entity]),
    ...fields
      .filter((field) => !findTranslation('fields', field, 'ms'))
      .map((field) => `${entity}.${field}`),
  ]);

  expect(unnamed).toEqual([]);
});

test.each([
  [1, 'بعد دقيقة'],
  [5, 'بعد 5 دقائق'],
  [15, 'بعد 15 دقيقة'],
])('Arabic uses its own plural form for %d', (count, expected) => {
  expect(createTranslator('ar')('lock.afterMinutes', { count })).toBe(expected);
});
