import { StyleSheet } from 'react-native';

import { getRemainingTime } from '@core/prayer/countdown';
import { getAwaitedPrayer, type PrayerState } from '@core/prayer/state';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

function CountdownPart({ count, unit }: { count: number; unit: string }) {
  return (
    <Row gap="xs" align="baseline">
      <Text variant="display" color="onHero">
        {count}
      </Text>
      <Text color="onHero">{unit}</Text>
    </Row>
  );
}

function SideTime({ label, time }: { label: string; time: string }) {
  return (
    <Column align="flex-end">
      <Text variant="caption" color="onHeroSecondary">
        {label}
      </Text>
      <Text variant="numeralSmall" color="onHero">
        {time}
      </Text>
    </Column>
  );
}

/** Counts down to the iqamah once the azan has passed, and otherwise to the next azan. */
export function NextPrayer({ state, now }: { state: PrayerState; now: number }) {
  const { t } = useTranslation();
  const { getName, formatTime, formatSpokenTime } = usePrayerFormat();
  const { fastBoundary } = state;
  const prayer = getAwaitedPrayer(state);
  if (!prayer) return null;

  const name = getName(prayer.label);
  const hasAzanPassed = prayer.at <= now;
  const target =
    hasAzanPassed && prayer.iqamah
      ? { ...prayer.iqamah, name: t('prayer.iqamahOf', { prayer: name }) }
      : { ...prayer, name };
  const { hours, minutes } = getRemainingTime(target.at, now);
  const iqamah = hasAzanPassed ? null : prayer.iqamah;
  return (
    <Column>
      <Text variant="headline" color="heroAccent">
        {joinDetails(target.name, formatSpokenTime(target.time))}
      </Text>
      <Row gap="lg" align="flex-end">
        <Row grows gap="md" align="baseline" style={styles.countdown}>
          {hours > 0 && <CountdownPart count={hours} unit={t('prayer.hours', { count: hours })} />}
          <CountdownPart count={minutes} unit={t('prayer.minutesLeft', { count: minutes })} />
        </Row>
        {fastBoundary ? (
          <SideTime
            label={fastBoundary.key === 'imsak' ? getName('imsak') : t('prayer.breakFast')}
            time={formatTime(fastBoundary.time)}
          />
        ) : (
          iqamah && <SideTime label={t('prayer.iqamah')} time={formatTime(iqamah.time)} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ countdown: { flexWrap: 'wrap', rowGap: 0 } });
