import { expect, test } from './support/fixtures';
import { chooseFile } from './support/media';
import { pressButton } from './support/phone';
import { READING_TIMEOUT, readTimetableFixture } from './support/timetables';

const JANUARY = { query: { from: '2027-01-01', to: '2027-01-31' } };
const PHOTO = readTimetableFixture('malformed-time.jpg');

test.describe.configure({ timeout: 240_000 });
test.use({ services: ['worker'] });

test('acceptance 10: a malformed time is flagged and only the other rows are saved', async ({
  openPhone,
  adminApi,
}) => {
  const phone = await openPhone({ role: 'Media', path: '/kuliah' });
  await pressButton(phone, /Import timetable/);

  await chooseFile(phone, /Take a photo/, PHOTO);

  await expect(phone.getByText(/7:90.*is not a valid time/)).toBeVisible(READING_TIMEOUT);
  await expect(phone.getByRole('button', { name: /Needs fixing/ })).toHaveAccessibleName(
    /15 Jan.*Faris Noh/,
  );

  await pressButton(phone, 'Save 4 rows');

  await expect(phone.getByText('4 lectures saved')).toBeVisible();
  const { items } = await adminApi.get('/kuliah-sessions', JANUARY);
  expect(
    items.map(({ date, startTime, speaker, kitab }) => [
      date,
      startTime,
      speaker?.name,
      kitab?.title,
    ]),
  ).toEqual([
    ['2027-01-11', '19:40', 'Ust. Hakim Daud', 'Fiqh Solat'],
    ['2027-01-13', '19:40', 'Ust. Zaidi Omar', 'Sirah Nabawiyah'],
    ['2027-01-16', '19:40', 'Ustazah Salmi Isa', 'Adab Berkeluarga'],
    ['2027-01-17', '19:40', 'Ust. Hakim Daud', 'Asas Tajwid'],
  ]);
});

test('dragged corners reach the box, which reads the page again', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'Media', path: '/kuliah/import' });
  await chooseFile(phone, /Choose from gallery/, PHOTO);
  await expect(phone.getByText('1 to fix')).toBeVisible(READING_TIMEOUT);
  await pressButton(phone, /Mark corners and read again/);

  for (const corner of ['Top left corner', 'Top right corner']) {
    await phone.getByLabel(corner).hover();
    const { x, y, width, height } = (await phone.getByLabel(corner).boundingBox())!;
    await phone.mouse.down();
    await phone.mouse.move(x + width / 2, y + height / 2 + 20, { steps: 5 });
    await phone.mouse.up();
  }
  await pressButton(phone, 'Read again');
  const request = phone.waitForRequest('**/corners');
  await phone.getByRole('dialog').getByRole('button', { name: 'Read again' }).click();

  expect((await request).postDataJSON().corners[0].y).toBeGreaterThan(0.2);
  await expect(phone.getByRole('button', { name: 'Save 4 rows' })).toBeVisible(READING_TIMEOUT);
});
