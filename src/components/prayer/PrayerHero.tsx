import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { formatHijriDate } from '@core/prayer/hijri';
import { getAwaitedPrayer, getPrayerState } from '@core/prayer/state';
import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { Hero } from '@/components/ui/Hero';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTrustedNow } from '@/hooks/useBoxClock';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

import { NextPrayer } from './NextPrayer';
import { PrayerStrip } from './PrayerStrip';

/** children is the row with the site's name and the connection status. */
export function PrayerHero({ children }: PropsWithChildren) {
  const { t, language } = useTranslation();
  const now = useTrustedNow();
  const today = getSiteDate(now, useSession().box.timeZone);
  const schedule = usePrayerSchedule().data;
  const state = schedule && getPrayerState(schedule, now);
  const times = state?.times;
  const isNight = times && (now < times.syuruk.at || now >= times.maghrib.at);
  const dates = joinDetails(
    formatDate(today, 'weekdayDayMonth', language),
    state?.hijriDate && formatHijriDate(state.hijriDate, language),
  );
  return (
    <Hero gradient={isNight ? 'night' : 'day'}>
      <Column>
        {children}
        <Text variant="subhead" color="onHeroSecondary">
          {dates}
        </Text>
      </Column>
      {times && (
        <Touchable accessibilityHint={t('prayer.title')} onPress={() => router.navigate('/prayer')}>
          <Column gap="md">
            <NextPrayer state={state} now={now} />
            <PrayerStrip times={times} nextKey={getAwaitedPrayer(state)?.key} />
          </Column>
        </Touchable>
      )}
    </Hero>
  );
}
