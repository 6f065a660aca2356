import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@core/time/site-time';

import { describeWorldTime } from '@/lib/world-time';

import { FakeBox, refuseRequest } from './fakes/box';
import { buildLocalFile, stallUpload } from './fakes/media';
import { fillField, pressButton, renderApp } from './support/render';

const POSTER = {
  id: 'first',
  title: 'Iftar',
  imageKey: 'old-key',
  durationSec: 15,
  startAt: new Date(Date.now() - DAY_MS).toISOString(),
  endAt: new Date(Date.now() + DAY_MS).toISOString(),
};

function createBox(role: 'Media' | 'Committee' = 'Media') {
  const box = new FakeBox(role);
  box.addRoute('post', '/media', ({ query }) => ({ id: `${query.purpose}-key` }));
  return box;
}

describe('posters', () => {
  async function openPosterForm(box = createBox()) {
    const rows = box.addCollection('/posters', [POSTER]);
    return { rows, services: await renderApp(box, '/posters/first') };
  }

  test('a chosen picture is uploaded and published', async () => {
    const box = createBox();
    const rows = box.addCollection('/posters');
    await renderApp(box, '/posters');

    await pressButton('Add first poster');
    await pressButton('Choose picture');
    await screen.findByText('Change picture');
    await pressButton('Show on the TV');

    expect(await screen.findByText('On the TV now · 1')).toBeOnTheScreen();
    expect(rows).toMatchObject([{ imageKey: 'poster-key', durationSec: 15 }]);
  });

  test('a poster without a picture is refused', async () => {
    await renderApp(createBox(), '/posters/new');

    await pressButton('Show on the TV');

    expect(await screen.findByText('Please choose a picture.')).toBeOnTheScreen();
  });

  test('saving during an upload is refused', async () => {
    const { rows, services } = await openPosterForm();
    services.uploader.upload.mockImplementation(stallUpload);

    await pressButton('Change picture');
    await screen.findByText('Uploading…');
    await pressButton('Save');

    expect(await screen.findByText(/Wait until the picture/)).toBeOnTheScreen();
    expect(rows).toMatchObject([{ version: 1 }]);
  });

  test('a refused upload shows the reason and keeps the earlier picture', async () => {
    const box = createBox();
    box.addRoute('post', '/media', () => refuseRequest('unsupported_image'));
    const { rows } = await openPosterForm(box);

    await pressButton('Change picture');
    await screen.findByText(/damaged or is not a picture/);
    await pressButton('Save');

    await waitFor(() => expect(rows).toMatchObject([{ version: 2, imageKey: 'old-key' }]));
  });

  test('a picture over 25 MB is refused without a transfer', async () => {
    const { services } = await openPosterForm();
    services.filePicker.pickImages.mockResolvedValue([buildLocalFile('large.jpg', 30_000_000)]);

    await pressButton('Change picture');

    expect(await screen.findByText(/over 25 MB/)).toBeOnTheScreen();
    expect(services.uploader.upload).not.toHaveBeenCalled();
  });

  test('a denied camera leads to the settings', async () => {
    const { services } = await openPosterForm();
    services.filePicker.requestCameraPermission.mockResolvedValue(false);

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('the Committee cannot change the picture', async () => {
    await openPosterForm(createBox('Committee'));

    expect(await screen.findByLabelText(/Poster name/)).toHaveDisplayValue('Iftar');
    expect(screen.queryByText('Change picture')).toBeNull();
  });

  test('offline, the picture cannot be changed', async () => {
    const box = createBox();
    await openPosterForm(box);
    await screen.findByText('Change picture');

    await act(() => box.goOffline());

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Change picture' })).toBeDisabled(),
    );
  });
});

test('scrolling text that is switched off moves to the hidden section', async () => {
  const box = createBox();
  box.addCollection('/tickers', [{ text: 'Senyapkan telefon', active: true }]);
  await renderApp(box, '/tickers');

  await pressButton(/Senyapkan telefon/);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Show on the TV' }));
  await pressButton('Save');

  expect(await screen.findByText('Hidden · 1')).toBeOnTheScreen();
});

describe('cards', () => {
  test('the list says when its slide is turned off', async () => {
    const box = createBox();
    box.addRoute('get', '/display-settings', () => ({
      slides: [{ kind: 'cards', enabled: false }],
    }));
    await renderApp(box, '/cards');

    expect(await screen.findByText(/This slide is turned off/)).toBeOnTheScreen();
  });

  test('a card is not listed as on the TV while its slide is turned off', async () => {
    const box = createBox();
    box.addRoute('get', '/display-settings', () => ({
      slides: [{ kind: 'cards', enabled: false }],
    }));
    box.addCollection('/cards', [
      { kind: 'zikir', arabicText: '', text: 'Subhanallah', reference: '', active: true },
    ]);
    await renderApp(box, '/cards');

    expect(await screen.findByText('Ready for the TV · 1')).toBeOnTheScreen();
  });

  test('Arabic text alone is saved exactly as entered', async () => {
    const arabicText = '\u0628\u0651\u064e';
    const box = createBox();
    const rows = box.addCollection('/cards');
    await renderApp(box, '/cards/new');

    await fillField('Arabic text', arabicText);
    await pressButton('Save');

    await waitFor(() => expect(rows).toMatchObject([{ arabicText, text: '' }]));
  });

  test('a card without any text is refused', async () => {
    await renderApp(createBox(), '/cards/new');

    await pressButton('Save');

    expect(await screen.findByText(/Enter the Arabic text or/)).toBeOnTheScreen();
  });
});

describe('world time', () => {
  test('a city from the search is saved with its time zone', async () => {
    const box = createBox();
    const rows = box.addCollection('/world-clocks');
    const city = { id: 1, name: 'Tokyo', countryName: 'Japan', timeZone: 'Asia/Tokyo' };
    box.addRoute('get', '/cities', ({ query }) => ({
      items: query.search === 'tok' ? [city] : [],
    }));
    await renderApp(box, '/world-clocks/new');

    await fillField('Search for a city', 'tok');
    await pressButton(/Tokyo/);
    await pressButton('Save');

    await waitFor(() => expect(rows).toMatchObject([{ label: 'Tokyo', tz: 'Asia/Tokyo' }]));
  });

  test("a suggested city is saved with its name in the TV's language", async () => {
    const box = createBox();
    const rows = box.addCollection('/world-clocks');
    await renderApp(box, '/world-clocks/new');

    await pressButton(/Cairo/);
    await pressButton('Save');

    await waitFor(() => expect(rows).toMatchObject([{ label: 'Kaherah', tz: 'Africa/Cairo' }]));
  });

  test.each([
    ['Asia/Singapore', 'Same as here'],
    ['Asia/Tokyo', '1 hour ahead'],
    ['Asia/Kathmandu', '2 hours 15 min behind'],
    ['Europe/London', '7 hours behind'],
    ['Pacific/Honolulu', '18 hours behind'],
  ])('in July, %s is described as %s', (clockTimeZone, expected) => {
    const now = Date.parse('2027-07-01T01:00:00Z');
    const context = { now, timeZone: 'Asia/Kuala_Lumpur', language: 'en' } as const;

    expect(describeWorldTime(clockTimeZone, context).difference).toBe(expected);
  });
});

test('saving the site name keeps a logo that someone else has changed meanwhile', async () => {
  const box = createBox();
  let branding = { version: 1, logoKey: 'old', donationQrKey: null, donationText: '' };
  box.addRoute('get', '/branding', () => branding);
  box.addRoute('put', '/branding', ({ body }) => body);
  box.addRoute('put', '/box', ({ body }) => body);
  await renderApp(box, '/branding');
  await fillField('Name of the mosque or surau', 'Masjid An-Nur');
  branding = { ...branding, version: 2, logoKey: 'new' };

  await pressButton('Save');

  await screen.findByText('Name and logo saved');
  expect(box.findRequests('put', '/box')[0]?.body).toMatchObject({ name: 'Masjid An-Nur' });
  expect(box.findRequests('put', '/branding')[0]?.body).toMatchObject({ logoKey: 'new' });
});
