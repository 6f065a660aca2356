import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBox, type FakeRequest, type JsonObject, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';
import { chooseOption } from './support/schedule';

const OWN_COLOURS = { background: null, text: null, accent: null };

function createBox(role: 'Media' | 'Committee' = 'Media') {
  const box = new FakeBox(role);
  const items = ['mihrab', 'bar'].map((base) => ({
    id: base,
    base,
    version: 1,
    colours: OWN_COLOURS,
    font: null,
    backgroundKey: null,
  }));
  const slides = ['announcements', 'cards'].map((kind) => ({
    kind,
    enabled: true,
    durationSec: 12,
  }));
  const settings = { version: 3, slides, theme: items[0] };
  box.addRoute('get', '/themes', () => ({ items, activeThemeId: 'mihrab' }));
  box.addRoute('put', '/themes/{id}', () => items[1]);
  box.addRoute('get', '/display-settings', () => settings);
  box.addRoute('put', '/display-settings', () => settings);
  box.addRoute('put', '/box', () => box.session.box);
  return { box, settings, barTheme: items[1]! };
}

function createVersionCheck(stored: { version: number }) {
  return ({ body }: FakeRequest) =>
    body.version === stored.version ? stored : refuseRequest('version_conflict');
}

async function waitForBody(box: FakeBox, path: string): Promise<JsonObject> {
  await waitFor(() => expect(box.findRequests('put', path)).toHaveLength(1));
  return box.findRequests('put', path)[0]!.body;
}

test('a chosen colour reaches the preview and is not saved yet', async () => {
  const { box } = createBox();
  await renderApp(box, '/themes/bar');

  await chooseOption('Green');

  expect(decodeURIComponent(screen.getByTestId('web-frame').props.uri)).toContain('#06301F');
  expect(box.findRequests('put', '/themes/bar')).toEqual([]);
});

test('applying sends the typed colour and the font', async () => {
  const { box } = createBox();
  await renderApp(box, '/themes/bar');

  await fillField('Another colour’s code', ' 0a4433 ');
  await chooseOption('Font');
  await chooseOption('Classic');
  await pressButton('Apply to the TV');

  expect(await waitForBody(box, '/themes/bar')).toEqual({
    version: 1,
    colours: { ...OWN_COLOURS, background: '#0A4433' },
    font: 'sourceSerif',
    backgroundKey: null,
  });
});

test('an unreadable text colour is reported as adjusted', async () => {
  await renderApp(createBox().box, '/themes/bar');

  await chooseOption('Text');
  await chooseOption('Black');

  expect(await screen.findByText(/hard to read on this background/)).toBeOnTheScreen();
});

test('a malformed colour on another tab is shown beside its field', async () => {
  await renderApp(createBox().box, '/themes/bar');

  await fillField('Another colour’s code', 'green');
  await chooseOption('Font');
  await pressButton('Apply to the TV');

  expect(await screen.findByText(/Type six characters/)).toBeOnTheScreen();
});

test('a refused theme keeps the choice', async () => {
  const { box } = createBox();
  box.addRoute('put', '/themes/{id}', () => refuseRequest('forbidden'));
  await renderApp(box, '/themes/bar');

  await chooseOption('Green');
  await pressButton('Apply to the TV');

  expect(await screen.findByText(/role does not/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

test("applying a theme reports another person's change to it", async () => {
  const { box, barTheme } = createBox();
  box.addRoute('put', '/themes/{id}', createVersionCheck(barTheme));
  await renderApp(box, '/themes/bar');
  await chooseOption('Green');
  barTheme.version += 1;
  await act(async () => box.emitEvent('content:changed', { entity: 'Theme', id: 'bar' }));
  await waitFor(() => expect(box.findRequests('get', '/themes')).toHaveLength(2));

  await pressButton('Apply to the TV');

  expect(await screen.findByText(/Someone else has just changed this/)).toBeOnTheScreen();
});

test('the TV language is saved at once', async () => {
  const { box } = createBox();
  await renderApp(box, '/themes');
  await screen.findByText('On the TV now');

  await chooseOption('العربية');

  expect(await waitForBody(box, '/box')).toMatchObject({ tvLang: 'ar' });
});

test('slide order, duration and visibility are saved together', async () => {
  const { box } = createBox();
  await renderApp(box, '/slides');

  await pressButton('Move Announcements down');
  await pressButton('Lengthen Announcements');
  await fireEvent.press(screen.getByRole('switch', { name: 'Hadith, dhikr and verses' }));
  await pressButton('Save');

  expect((await waitForBody(box, '/display-settings')).slides).toEqual([
    { kind: 'cards', enabled: false, durationSec: 12 },
    { kind: 'announcements', enabled: true, durationSec: 15 },
  ]);
});

test("another person's slide settings are reported, and saving again replaces them", async () => {
  const { box, settings } = createBox();
  box.addRoute('put', '/display-settings', createVersionCheck(settings));
  await renderApp(box, '/slides');
  await pressButton('Lengthen Announcements');
  settings.version += 1;
  await act(async () => box.emitEvent('content:changed', { entity: 'DisplaySettings', id: '1' }));
  await waitFor(() => expect(box.findRequests('get', '/display-settings')).toHaveLength(2));

  await pressButton('Save');
  await screen.findByText(/Someone else has just changed this/);
  await pressButton('Save');

  expect(await screen.findByText('Slide settings saved.')).toBeOnTheScreen();
});

test('the Committee role reads slide settings without controls', async () => {
  await renderApp(createBox('Committee').box, '/slides');

  expect(await screen.findByRole('switch', { name: 'Announcements' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Move|Save/ })).toBeNull();
});
