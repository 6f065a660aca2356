import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDate } from '@core/time/format';

import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Column, Row } from '@/components/ui/Layout';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { ColorSchemeOverride } from '@/hooks/useColors';
import { type BroadcastDetails, useKuliahDetails } from '@/hooks/useLive';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

import { BroadcastButtons } from './BroadcastButtons';
import { CameraPreview } from './CameraPreview';
import { DestinationChips } from './DestinationChips';
import { LiveHeader } from './LiveHeader';
import { IdleNotices, SessionNotices } from './LiveNotices';
import { SoundCard } from './SoundCard';

const SIDE_PANEL_WIDTH = 380;

function StudioLayout() {
  const { t, language } = useTranslation();
  const date = formatDate(useToday(), 'dayMonthYear', language);
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const studio = useStudio();
  const kuliahDetails = useKuliahDetails();
  const [typedDetails, setTypedDetails] = useState<BroadcastDetails>();
  const details = studio.session ??
    typedDetails ??
    kuliahDetails ?? { title: t('live.defaultTitle', { date }), speakerName: '' };

  // Idle notices say why Start is disabled, so they must be visible without scrolling.
  const header = (
    <>
      <LiveHeader studio={studio} details={details} onEdit={setTypedDetails} />
      {!studio.session && <IdleNotices studio={studio} />}
    </>
  );
  const controls = (
    <>
      <DestinationChips studio={studio} />
      {studio.session && <SessionNotices studio={studio} session={studio.session} />}
      <SoundCard studio={studio} />
    </>
  );
  const buttons = (
    <BroadcastButtons
      studio={studio}
      details={details}
      onStart={() => setTypedDetails(undefined)}
    />
  );

  if (width <= height) {
    return (
      <Screen footer={buttons}>
        {header}
        <CameraPreview studio={studio} style={styles.portraitPreview} />
        {controls}
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <Row
        grows
        gap="md"
        align="stretch"
        style={[styles.landscape, { marginHorizontal: Math.max(left, right) }]}
      >
        <Column grows gap="sm">
          <CameraPreview studio={studio} style={styles.landscapePreview} />
          {buttons}
        </Column>
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <ConnectionBanner />
          {header}
          {controls}
        </ScrollView>
      </Row>
    </ScreenFrame>
  );
}

/** Always dark, so that the phone on its tripod does not light up the hall. */
export function LiveScreen() {
  return (
    <ColorSchemeOverride value="dark">
      <StudioLayout />
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  portraitPreview: { aspectRatio: 3 / 2 },
  landscape: { padding: spacing.sm },
  landscapePreview: { flex: 1 },
  panel: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxWidth: '50%' },
  panelContent: { gap: spacing.md },
});
