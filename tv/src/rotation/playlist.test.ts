import { expect, test } from 'vitest';

import { buildPlaylist, orderSlides } from './playlist';

const welcome = { key: 'welcome' };
const listKeys = (slides) => slides.map(({ key }) => key);
const buildSetting = (kind, fields = {}) => ({ kind, enabled: true, durationSec: 10, ...fields });
const slidesByKind = {
  announcements: [{ key: 'urgent', isUrgent: true }, { key: 'general' }],
  cards: [{ key: 'card' }],
  posters: [{ key: 'poster', durationMs: 30_000 }],
};

test('an urgent slide leads, and the kinds follow in the order of the settings', () => {
  const settings = [buildSetting('cards'), buildSetting('announcements')];

  expect(listKeys(orderSlides(slidesByKind, settings))).toEqual(['urgent', 'card', 'general']);
});

test('an urgent slide shows although announcements are turned off', () => {
  const settings = [buildSetting('announcements', { enabled: false })];

  expect(listKeys(orderSlides(slidesByKind, settings))).toEqual(['urgent']);
});

test('a seasonal slide follows the urgent ones', () => {
  const slides = orderSlides(slidesByKind, [buildSetting('announcements')], [{ key: 'ramadan' }]);

  expect(listKeys(slides)).toEqual(['urgent', 'ramadan', 'general']);
});

test("a poster's own duration overrides the setting", () => {
  const slides = orderSlides(slidesByKind, [buildSetting('cards'), buildSetting('posters')]);

  expect(slides.map(({ durationMs }) => durationMs)).toEqual([10_000, 30_000]);
});

test('the slides of a group take turns', () => {
  const slides = [{ key: 'a', group: 'cards' }, { key: 'b', group: 'cards' }, { key: 'c' }];

  const cycles = [0, 1, 2].map((cycleIndex) => buildPlaylist(slides, cycleIndex, welcome));

  expect(cycles.map((cycle) => listKeys(cycle).join(''))).toEqual(['ac', 'bc', 'ac']);
});

test('an empty site shows the fallback', () => {
  expect(buildPlaylist([], 0, welcome)).toEqual([welcome]);
});

test('posters alone cannot hide the prayer times for good', () => {
  const playlist = buildPlaylist([{ key: 'poster', coverage: 'full' }], 0, welcome);

  expect(listKeys(playlist)).toEqual(['poster', 'welcome']);
});
