/** Creates each kind of TV content through the API. */
import type { ApiClient } from '@core/api/client';
import { fieldLimits } from '@core/api/generated/limits';
import type { Schemas } from '@core/api/types';
import { addDays } from '@core/time/site-time';

import type { RunningBox } from '../../dev/box/box';
import { createImageFile } from './media';
import { HELD_DURATION_SEC } from './tv-control';

/** A Wednesday in Ramadan, between two prayers in London, where the clock shows UTC. */
export const TODAY = '2027-02-24';
const MID_MORNING = `${TODAY}T10:40:00Z`;
export const SCHEDULE = { startAt: '2027-02-01T00:00:00Z', endAt: '2027-03-31T00:00:00Z' };

const LAST_FRIDAY = '2027-02-19';
const LONDON_CITY_ID = 2643743;
const TIME_ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'Asia/Jakarta', 'Europe/London', 'Asia/Tokyo'];

export interface ContentContext {
  api: ApiClient;
  uploadImage: (purpose: Schemas['MediaPurpose']) => Promise<string>;
  /** Returns the text for a field that has these limits. */
  getText: (limits: { maxLength: number }) => string;
}

export function createImageUploader(box: RunningBox): ContentContext['uploadImage'] {
  const { buffer, name } = createImageFile();
  return async (purpose) => {
    const body = new FormData();
    body.set('file', new File([new Uint8Array(buffer)], name));
    const headers = { Authorization: `Bearer ${box.deviceTokens.Admin}` };
    const url = `${box.proxyUrl}/media?purpose=${purpose}`;
    return (await (await fetch(url, { method: 'POST', headers, body })).json()).id;
  };
}

export async function moveSiteToLondon(api: ApiClient): Promise<void> {
  await api.put('/clock', { body: { time: MID_MORNING } });
  // The first use loads the table of cities.
  await api.put('/prayer/city', { body: { cityId: LONDON_CITY_ID }, timeoutMs: 60_000 });
}

async function createSession({ api, getText, uploadImage }: ContentContext, date: string) {
  const name = getText(fieldLimits.SpeakerCreate.name);
  const photoKey = await uploadImage('speakerPhoto');
  const speaker = await api.post('/speakers', {
    body: { name: name.slice(0, -2) + date.slice(-2), photoKey },
  });
  const title = getText(fieldLimits.KitabCreate.title).slice(0, -2) + date.slice(-2);
  const kitab = await api.post('/kitabs', { body: { title } });
  await api.post('/kuliah-sessions', {
    body: {
      date,
      topic: getText(fieldLimits.KuliahSessionCreate.topic),
      speakerId: speaker.id,
      kitabId: kitab.id,
      ...(date === TODAY ? { afterPrayer: 'isyak' } : { startTime: '12:30' }),
    },
  });
}

type ContentKind = Exclude<Schemas['SlideKind'], 'videos'>;

export const CONTENT_CREATORS: Record<ContentKind, (context: ContentContext) => Promise<unknown>> =
  {
    announcements({ api, getText }) {
      const { title, body } = fieldLimits.AnnouncementCreate;
      return api.post('/announcements', {
        body: { ...SCHEDULE, title: getText(title), body: getText(body) },
      });
    },
    kuliahToday: (context) => createSession(context, TODAY),
    kuliahWeek: (context) => createSession(context, addDays(TODAY, 3)),
    async posters({ api, getText, uploadImage }) {
      const title = getText(fieldLimits.PosterCreate.title);
      const imageKey = await uploadImage('poster');
      await api.post('/posters', {
        body: { ...SCHEDULE, title, imageKey, durationSec: HELD_DURATION_SEC },
      });
    },
    programmes({ api, getText }) {
      const { title, location } = fieldLimits.ProgrammeCreate;
      const date = addDays(TODAY, 21);
      return api.post('/programmes', {
        body: { date, time: '12:30', title: getText(title), location: getText(location) },
      });
    },
    cards({ api, getText }) {
      const { arabicText, text, reference } = fieldLimits.CardCreate;
      const texts = { arabicText: getText(arabicText), text: getText(text) };
      return api.post('/cards', {
        body: { kind: 'zikir', ...texts, reference: getText(reference) },
      });
    },
    async funds({ api, getText }) {
      const name = getText(fieldLimits.FundCreate.name);
      const fund = await api.post('/funds', { body: { name, displayOnTv: true } });
      const amountSen = fieldLimits.FinanceEntryCreate.amountSen.maximum;
      await api.post('/finance-entries', {
        body: {
          fundId: fund.id,
          type: 'collection',
          category: 'friday',
          date: LAST_FRIDAY,
          amountSen,
        },
      });
    },
    async donation({ api, getText, uploadImage }) {
      const donationText = getText(fieldLimits.BrandingUpdate.donationText);
      const donationQrKey = await uploadImage('donationQr');
      const branding = await api.get('/branding');
      await api.put('/branding', { body: { ...branding, donationQrKey, donationText } });
    },
    async rosters({ api, getText }) {
      const { duty, personName } = fieldLimits.RosterAssignment;
      const recurringDates = [0, 1, 2].map((dayCount) => addDays(TODAY, dayCount));
      for (const [index, dates] of [recurringDates, recurringDates, [TODAY]].entries()) {
        const names = { duty: getText(duty).slice(0, -1) + index, personName: getText(personName) };
        await api.post('/rosters/assign', { body: { ...names, dates } });
      }
    },
    calendar({ api, getText }) {
      const title = getText(fieldLimits.CalendarEventCreate.title);
      return api.post('/calendar-events', { body: { title, date: addDays(TODAY, 1) } });
    },
    async worldTime({ api, getText }) {
      const label = getText(fieldLimits.WorldClockCreate.label);
      for (const tz of TIME_ZONES) await api.post('/world-clocks', { body: { label, tz } });
    },
    async tasks({ api, getText }) {
      const title = getText(fieldLimits.TaskCreate.title);
      const assigneeId = (await api.get('/session')).user.id;
      await api.post('/tasks', { body: { title, assigneeId, due: TODAY } });
    },
  };
