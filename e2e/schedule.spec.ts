import { setBoxTime } from '../dev/box/temporary-box';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/phone';
import { holdRotation } from './support/tv-control';

const TODAY = '2027-01-11';

test.beforeEach(({ box }) => setBoxTime(box, `${TODAY}T10:00+08:00`));

test('a weekly kuliah made on the phone reaches the TV and is postponed in two taps', async ({
  adminApi,
  openPhone,
  openTv,
}) => {
  const tv = await openTv();
  await holdRotation(adminApi, tv, ['kuliahToday']);
  const phone = await openPhone({ role: 'Media', path: '/kuliah' });

  await pressButton(phone, 'Add first lecture');
  await pressButton(phone, 'Speaker No speaker');
  await phone.getByLabel('Search, or type a new name').fill('Ustaz Hakim Daud');
  await pressButton(phone, 'Add “Ustaz Hakim Daud”');
  await expect(phone.getByRole('button', { name: 'Speaker Ustaz Hakim Daud' })).toBeVisible();
  await phone.getByLabel('Topic (optional)').fill('Fiqh Solat');
  await phone.getByRole('radio', { name: 'Every Monday' }).click();
  await pressButton(phone, 'Save');
  await expect(tv.getByRole('article')).toContainText(/Fiqh Solat.*Hakim Daud.*Selepas Maghrib/);

  await phone.getByRole('button', { name: /11 Fiqh Solat/ }).click();
  await pressButton(phone, 'Postpone');
  await expect(tv.getByRole('article')).toContainText('Ditangguhkan');
  await expect(phone.getByText('Postponed', { exact: true })).toHaveCount(1);
});

test("a suspension replaces the week's kuliah on the TV", async ({ adminApi, openTv }) => {
  const kitab = await adminApi.post('/kitabs', { body: { title: 'Riyadhus Salihin' } });
  const body = { date: '2027-01-13', startTime: '09:00', kitabId: kitab.id };
  await adminApi.post('/kuliah-sessions', { body });
  const tv = await openTv();
  await holdRotation(adminApi, tv, ['kuliahWeek']);
  await expect(tv.getByRole('article')).toContainText('Riyadhus Salihin');

  await adminApi.post('/kuliah-suspensions', {
    body: { startDate: TODAY, endDate: '2027-01-20', reason: 'Kerja baik pulih' },
  });

  await expect(tv.getByRole('article')).toContainText('Kerja baik pulih');
});

test('a programme is on the TV with its days remaining until it is deleted', async ({
  adminApi,
  openTv,
}) => {
  const tv = await openTv();
  await holdRotation(adminApi, tv, ['programmes']);

  const body = { title: 'Iftar Perdana', date: '2027-01-23', location: 'Dewan' };
  const { id } = await adminApi.post('/programmes', { body });
  await expect(tv.getByRole('article')).toContainText(/Iftar Perdana.*Dewan.*12 hari lagi/);

  await adminApi.delete('/programmes/{id}', { path: { id } });
  await expect(tv.getByRole('heading', { name: 'Iftar Perdana' })).toBeHidden();
});

test('a calendar event joins the public holidays on the TV', async ({ adminApi, openTv }) => {
  const tv = await openTv();
  await holdRotation(adminApi, tv, ['calendar']);

  await adminApi.post('/calendar-events', { body: { title: 'Mesyuarat AJK', date: '2027-01-14' } });

  await expect(tv.getByRole('article')).toContainText(/Mesyuarat AJK.*Tahun Baharu Cina/);
});

test('a task reaches the TV only after its slide is turned on', async ({ adminApi, openTv }) => {
  await adminApi.post('/tasks', { body: { title: 'Cat pagar' } });
  const tv = await openTv();
  await holdRotation(adminApi, tv, []);
  await expect(tv.getByText('Cat pagar')).toHaveCount(0);

  const { version, slides } = await adminApi.get('/display-settings');
  await adminApi.put('/display-settings', {
    body: {
      version,
      slides: slides.map((slide) => ({ ...slide, enabled: slide.kind === 'tasks' })),
    },
  });

  await expect(tv.getByRole('article')).toContainText('Cat pagar');
});

test("last week's roster, copied on the phone, reaches the TV", async ({
  adminApi,
  openPhone,
  openTv,
}) => {
  const body = { duty: 'Imam', personName: 'Haji Kamarul', dates: ['2027-01-04', '2027-01-05'] };
  await adminApi.post('/rosters/assign', { body });
  const tv = await openTv();
  await holdRotation(adminApi, tv, ['rosters']);
  const phone = await openPhone({ role: 'Media', path: '/rosters' });

  await pressButton(phone, 'Copy last week');

  await expect(tv.getByRole('article')).toContainText(/Imam.*Haji Kamarul/);
});
