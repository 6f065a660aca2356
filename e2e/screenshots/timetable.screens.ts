import { expect, test } from '../support/fixtures';
import { chooseFile, createImageFile } from '../support/media';
import { pressButton } from '../support/phone';
import { READING_TIMEOUT, readTimetableFixture } from '../support/timetables';
import { createScreenSaver, openScreen, PHONE_VARIANTS } from './capture';
import { stopBoxAndWait } from './states';

test.use({ services: ['worker'] });

for (const { name, options, t } of PHONE_VARIANTS) {
  test(`${name} timetable import`, async ({ box, openPhone, adminApi }) => {
    test.slow();
    await adminApi.post('/speakers', { body: { name: 'Ustaz Hakiem Daud' } });
    await adminApi.post('/kuliah-sessions', {
      body: { date: '2027-01-13', afterPrayer: 'maghrib', topic: 'Bacaan Yasin' },
    });
    const phone = await openPhone({ ...options, role: 'Media', path: '/kuliah/import' });
    const saveScreen = createScreenSaver('timetable', name);
    const gallery = new RegExp(t('timetable.pick.gallery'));
    const waitForText = (text: string) =>
      expect(phone.getByText(text).last()).toBeVisible(READING_TIMEOUT);

    await waitForText(t('timetable.pick.introduction'));
    await saveScreen(phone, 'pick');

    await chooseFile(
      phone,
      new RegExp(t('timetable.pick.pdf')),
      readTimetableFixture('encrypted.pdf'),
    );
    await waitForText(t('timetable.pick.failed'));
    await saveScreen(phone, 'refused');

    await chooseFile(phone, gallery, createImageFile());
    await waitForText(t('timetable.failures.not_found.title'));
    await saveScreen(phone, 'not-found');

    await pressButton(phone, t('timetable.failures.pickAnother'));
    await chooseFile(phone, gallery, readTimetableFixture('malformed-time.jpg'));
    await waitForText(t('timetable.review.title'));
    await saveScreen(phone, 'table');

    await pressButton(phone, /Faris Noh/);
    await waitForText(t('timetable.form.source'));
    await saveScreen(phone, 'row-form');
    await pressButton(phone, t('common.cancel'));

    await phone.getByRole('button', { name: /\b3\b/ }).last().click();
    await pressButton(phone, t('timetable.review.saveAnyway'));
    await waitForText(t('timetable.result.message'));
    await saveScreen(phone, 'result');

    await openScreen(phone, '/kuliah/import');
    await chooseFile(phone, gallery, readTimetableFixture('poster-without-month.jpg'));
    await waitForText(t('timetable.reading.hint'));
    await saveScreen(phone, 'reading');
    await waitForText(t('timetable.month.missing'));
    await saveScreen(phone, 'month');

    await pressButton(phone, t('common.continue'));
    await waitForText(t('timetable.review.title'));
    await saveScreen(phone, 'grid');

    await pressButton(phone, t('timetable.picture.open'));
    await waitForText(t('timetable.picture.title'));
    await saveScreen(phone, 'picture');

    await openScreen(phone, phone.url().replace('/picture', '/corners'));
    await waitForText(t('timetable.corners.hint'));
    await saveScreen(phone, 'corners');

    const reviewUrl = phone.url().replace(/\/corners.*/, '');
    await openScreen(phone, '/kuliah/import');
    await saveScreen(phone, 'unsaved', t('timetable.pick.resume'));

    await openScreen(phone, reviewUrl);
    await waitForText(t('timetable.review.title'));
    await stopBoxAndWait(box, phone, t);
    await saveScreen(phone, 'offline');
  });
}
