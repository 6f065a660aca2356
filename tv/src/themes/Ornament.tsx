import type { ComponentType } from 'react';

import type { ThemeBase } from '@core/theme/definitions';

import { useSite } from '../site';
import { StarRings } from './bar/StarRings';
import { Panel } from './flipboard/Panel';
import { Sky } from './horizon/Sky';
import { Arch } from './mihrab/Arch';
import { RuledPage } from './paper/RuledPage';
import { WovenBorder } from './songket/WovenBorder';
import type { OrnamentProps } from './types';

const ORNAMENTS: Record<ThemeBase, ComponentType<OrnamentProps>> = {
  mihrab: Arch,
  bar: StarRings,
  flipboard: Panel,
  horizon: Sky,
  songket: WovenBorder,
  paper: RuledPage,
};

/** The current theme's ornament. */
export function Ornament(props: OrnamentProps) {
  const ThemeOrnament = ORNAMENTS[useSite().theme.base];
  return <ThemeOrnament {...props} />;
}
