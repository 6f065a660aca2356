import { StyleSheet } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import { TvMockup } from '@/components/display/TvMockup';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeContext } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { describeWorldTime } from '@/lib/world-time';

const TEXT_PROPS = { isCentered: true, numberOfLines: 1 };

export function WorldClockPreview({ label, tz }: { label: string; tz: string }) {
  const context = { ...useTimeContext(), language: useSession().box.tvLang };
  const { time, weekday } = describeWorldTime(tz, context);
  return (
    <TvMockup>
      <Column style={styles.slide}>
        <Text {...TEXT_PROPS} variant="title" color="heroAccent">
          {label}
        </Text>
        <Text
          {...TEXT_PROPS}
          variant="titleLarge"
          color="onHero"
          style={{ writingDirection: getTextDirection(time) }}
        >
          {time}
        </Text>
        <Text {...TEXT_PROPS} variant="subhead" color="onHeroSecondary">
          {weekday}
        </Text>
      </Column>
    </TvMockup>
  );
}

const styles = StyleSheet.create({ slide: { flexGrow: 1, justifyContent: 'center' } });
