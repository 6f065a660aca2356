import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Schemas } from '@core/api/types';

import { BoxImage } from '@/components/media/MediaImage';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useMarkCorners } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';
import { moveCorner } from '@/lib/timetable-corners';
import { requestConfirmation } from '@/stores/confirmation';

import { CornerHandle } from './CornerHandle';
import { PageFrame, type PageProps } from './PageFrame';

// The picture is inset by half a handle, because Android ignores touches outside a parent.
const INSET = sizes.touchTarget / 2;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const INITIAL_CORNERS: Schemas['TimetablePoint'][] = [
  { x: 0.08, y: 0.15 },
  { x: 0.92, y: 0.15 },
  { x: 0.92, y: 0.88 },
  { x: 0.08, y: 0.88 },
];

function CornerEditor({ timetable, pageIndex, image }: PageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const marking = useMarkCorners(timetable.id);
  const [corners, setCorners] = useState(INITIAL_CORNERS);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.max(
    1,
    Math.min(area.width - 2 * INSET, (area.height - 2 * INSET) * image.aspectRatio),
  );
  const height = width / image.aspectRatio;
  const points = corners.map(({ x, y }) => ({ x: x * width, y: y * height }));

  async function readPage(): Promise<void> {
    const hasRows = timetable.rows.some((row) => row.region?.pageIndex === pageIndex);
    const isConfirmed =
      !hasRows ||
      (await requestConfirmation({
        title: t('timetable.corners.confirmTitle'),
        message: t('timetable.corners.confirmMessage'),
        confirmLabel: t('timetable.corners.read'),
      }));
    if (isConfirmed) marking.mutate({ pageIndex, corners }, { onSuccess: navigateBack });
  }

  return (
    <>
      <ConnectionBanner />
      <Text color="textSecondary">{t('timetable.corners.hint')}</Text>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View style={{ padding: INSET, direction: 'ltr' }}>
          <View style={{ width, height }}>
            <BoxImage path={image.url} contentFit="fill" style={StyleSheet.absoluteFill} />
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Polygon
                points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill={colors.chartSecondary}
                fillOpacity={0.2}
                stroke={colors.accent}
                strokeWidth={3}
              />
            </Svg>
          </View>
          {CORNER_NAMES.map((name, index) => (
            <CornerHandle
              key={name}
              label={t(`timetable.corners.${name}`)}
              {...points[index]!}
              onMove={(changeX, changeY) =>
                setCorners((current) =>
                  moveCorner(current, index, changeX / width, changeY / height),
                )
              }
            />
          ))}
        </View>
      </View>
      <OnlineButton
        icon="scan"
        label={t('timetable.corners.read')}
        isLoading={marking.isPending}
        onPress={readPage}
      />
    </>
  );
}

export function CornersScreen() {
  const { t } = useTranslation();
  return (
    <PageFrame title={t('timetable.corners.title')}>
      {(page) => <CornerEditor key={page.pageIndex} {...page} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: -spacing.lg,
  },
});
