import { StyleSheet } from 'react-native';

import { SlideLine } from '@/components/display/SlideMockup';
import { TvMockup } from '@/components/display/TvMockup';
import { Column } from '@/components/ui/Layout';
import { useTimeContext } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { describeWorldTime } from '@/lib/world-time';

export function WorldClockPreview({ label, tz }: { label: string; tz: string }) {
  const context = { ...useTimeContext(), language: useSession().box.tvLang };
  const { time, weekday } = describeWorldTime(tz, context);
  return (
    <TvMockup>
      <Column style={styles.slide}>
        <SlideLine text={label} variant="title" color="heroAccent" numberOfLines={1} />
        <SlideLine text={time} variant="titleLarge" />
        <SlideLine text={weekday} variant="subhead" color="onHeroSecondary" />
      </Column>
    </TvMockup>
  );
}

const styles = StyleSheet.create({ slide: { flexGrow: 1, justifyContent: 'center' } });
