import type { ComponentType } from 'react';

import type { ThemeBase } from '@core/theme/definitions';

import { useSite } from '../site';
import { BarLayout } from './bar/BarLayout';
import { FlipboardLayout } from './flipboard/FlipboardLayout';
import { HorizonLayout } from './horizon/HorizonLayout';
import { MihrabLayout } from './mihrab/MihrabLayout';
import { PaperLayout } from './paper/PaperLayout';
import { PortraitLayout } from './portrait/PortraitLayout';
import { SongketLayout } from './songket/SongketLayout';
import type { LayoutProps } from './types';

const LANDSCAPE_LAYOUTS: Record<ThemeBase, ComponentType<LayoutProps>> = {
  mihrab: MihrabLayout,
  bar: BarLayout,
  flipboard: FlipboardLayout,
  horizon: HorizonLayout,
  songket: SongketLayout,
  paper: PaperLayout,
};

export function ThemeLayout(props: LayoutProps) {
  const { theme, orientation, language } = useSite();
  const Layout = orientation === 'portrait' ? PortraitLayout : LANDSCAPE_LAYOUTS[theme.base];
  // The key makes every text measure itself again when its font or direction changes.
  return <Layout key={`${theme.base} ${theme.font} ${language}`} {...props} />;
}
