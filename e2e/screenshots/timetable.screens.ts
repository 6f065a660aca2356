import { expect, test } from '../support/fixtures';
import { chooseFile, createImageFile } from '../support/media';
import { pressButton } from '../support/phone';
import { READING_TIMEOUT, readTimetableFixture } from '../support/timetables';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

test.use({ services: ['worker'] });

for (const { name, options, t } of PHONE_VARIANTS) {
  test(`${name} timetable import`, async ({ box, openPhone, adminApi }) => {
    test.slow();
    await adminApi.post('/speakers', { body: { name: 'Ustaz Hakiem Daud' } });
    await adminApi.post('/kuliah-sessions', {
      body: { date: '2027-01-13', afterPrayer: 'maghrib', topic: 'Bacaan Yasin' },
    });
    const phone = await openPhone({ ...options, role: 'Media', path: '/kuliah/import' });
    const capture = (screenName: string) =>
      saveScreenshot(phone, `timetable/${screenName}-${name}`);
    const gallery = new RegExp(t('timetable.pick.gallery'));
    const waitForText = (text: string) =>
      expect(phone.getByText(text).last()).toBeVisible(READING_TIMEOUT);

    await waitForText(t('timetable.pick.introduction'));
    await capture('01-pick');

    await chooseFile(
      phone,
      new RegExp(t('timetable.pick.pdf')),
      readTimetableFixture('encrypted.pdf'),
    );
    await waitForText(t('timetable.pick.failed'));
    await capture('02-refused');

    await chooseFile(phone, gallery, createImageFile());
    await waitForText(t('timetable.failures.not_found.title'));
    await capture('03-not-found');

    await pressButton(phone, t('timetable.failures.pickAnother'));
    await chooseFile(phone, gallery, readTimetableFixture('malformed-time.jpg'));
    await waitForText(t('timetable.review.title'));
    await capture('04-table');
    await phone.getByText(t('timetable.row.pickTime')).scrollIntoViewIfNeeded();
    await capture('05-table-rows');

    await pressButton(phone, /Faris Noh/);
    await waitForText(t('timetable.form.source'));
    await capture('06-row-form');
    await pressButton(phone, t('common.cancel'));

    await phone.getByRole('button', { name: /\b3\b/ }).last().click();
    await pressButton(phone, t('timetable.review.saveAnyway'));
    await waitForText(t('timetable.result.message'));
    await capture('07-result');

    await openScreen(phone, '/kuliah/import');
    await chooseFile(phone, gallery, readTimetableFixture('poster-without-month.jpg'));
    await waitForText(t('timetable.reading.hint'));
    await capture('08-reading');
    await waitForText(t('timetable.month.missing'));
    await capture('09-month');

    await pressButton(phone, t('common.continue'));
    await waitForText(t('timetable.review.title'));
    await capture('10-grid');

    await pressButton(phone, t('timetable.picture.open'));
    await waitForText(t('timetable.picture.title'));
    await capture('11-picture');

    await openScreen(phone, phone.url().replace('/picture', '/corners'));
    await waitForText(t('timetable.corners.hint'));
    await capture('12-corners');

    await openScreen(phone, phone.url().replace(/\/corners.*/, ''));
    await waitForText(t('timetable.review.title'));
    await phone
      .getByText(t('timetable.review.defaultPrayer'))
      .or(phone.getByText(t('timetable.month.label'), { exact: true }))
      .first()
      .hover();
    await phone.mouse.wheel(0, 500);
    await capture('13-grid-rows');

    await phone.mouse.wheel(0, -500);
    await box.stopService('api', 'SIGKILL');
    await waitForText(t('connection.offlineBanner'));
    await capture('14-offline');
  });
}
