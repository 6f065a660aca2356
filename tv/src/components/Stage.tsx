import { type PropsWithChildren, useMemo, useSyncExternalStore } from 'react';

import { PRAYER_SCHEDULE_ENTITIES } from '@core/prayer/types';
import { getLanguageDirection } from '@core/text/direction';
import type { ThemeChoice } from '@core/theme/definitions';
import { formatClockTime } from '@core/time/format';

import { useDisplayData } from '../hooks/useDisplayData';
import { TV_TEXT } from '../locales/text';
import { type Orientation, type Site, SiteContext } from '../site';
import { buildThemeVariables } from '../themes/variables';
import styles from './Stage.module.css';

export const STAGE_SIZES = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
};

interface CanvasProps extends PropsWithChildren {
  box: Site['box'];
  theme: ThemeChoice;
  is24Hour: boolean;
}

function subscribeToResize(onResize: () => void): () => void {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

function getOrientation(): Orientation {
  return innerHeight > innerWidth ? 'portrait' : 'landscape';
}

function getScale(): number {
  const { width, height } = STAGE_SIZES[getOrientation()];
  return Math.min(innerWidth / width, innerHeight / height);
}

function Canvas({ box, theme, is24Hour, children }: CanvasProps) {
  const orientation = useSyncExternalStore(subscribeToResize, getOrientation);
  const scale = useSyncExternalStore(subscribeToResize, getScale);
  const variables = useMemo(() => buildThemeVariables(theme), [theme]);
  const site = useMemo<Site>(
    () => ({
      box,
      theme,
      is24Hour,
      orientation,
      language: box.tvLang,
      timeZone: box.timeZone,
      text: TV_TEXT[box.tvLang],
      formatTime: (time) => formatClockTime(time, is24Hour),
    }),
    [box, theme, is24Hour, orientation],
  );
  return (
    <div
      className={styles.stage}
      lang={site.language}
      dir={getLanguageDirection(site.language)}
      data-orientation={orientation}
      data-theme={theme.base}
      style={{ ...variables, ...STAGE_SIZES[orientation], scale }}
    >
      <SiteContext value={site}>{children}</SiteContext>
    </div>
  );
}

/** A canvas of fixed size in the theme's colours, scaled to the screen. Empty while loading. */
export function Stage({ theme, children }: PropsWithChildren<{ theme: ThemeChoice | undefined }>) {
  const box = useDisplayData('/display/box', ['Box']);
  const schedule = useDisplayData('/display/prayer', PRAYER_SCHEDULE_ENTITIES);
  if (!box || !theme) return null;
  return (
    <Canvas box={box} theme={theme} is24Hour={schedule?.settings.uses24HourClock ?? false}>
      {children}
    </Canvas>
  );
}
