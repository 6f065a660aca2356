import type { Schemas } from '../api/types';

export type ThemeBase = Schemas['ThemeBase'];
export type ThemeColours = Schemas['ThemeUpdate']['colours'];

/** A saved theme, or a draft of one. */
export interface ThemeChoice {
  base: ThemeBase;
  colours: ThemeColours;
  font: Schemas['ThemeFont'] | null;
  backgroundKey: string | null;
}

export interface BaseColours {
  background: string;
  /** Panels and the slide area. */
  surface: string;
  /** The colour furthest from background that text is drawn on. */
  highlight: string;
  border: string;
  text: string;
  textMuted: string;
  ornament: string;
}

export const DEFAULT_ACCENT = '#FFC94A';

export const BASE_COLOURS: Record<ThemeBase, BaseColours> = {
  mihrab: {
    background: '#081128',
    surface: '#152C6B',
    highlight: '#24479A',
    border: '#22305A',
    text: '#FBF6EA',
    textMuted: '#B4C0DE',
    ornament: '#C2A565',
  },
  bar: {
    background: '#0D0F14',
    surface: '#20242E',
    highlight: '#2F3441',
    border: '#343946',
    text: '#FFF7F0',
    textMuted: '#B9BEC9',
    ornament: '#B9BEC9',
  },
  flipboard: {
    background: '#0B0C0E',
    surface: '#17191D',
    highlight: '#30333A',
    border: '#30333A',
    text: '#F6F3EA',
    textMuted: '#AEB1B8',
    ornament: '#AEB1B8',
  },
  horizon: {
    background: '#12112E',
    surface: '#27307A',
    highlight: '#1A62B2',
    border: '#34325E',
    text: '#FFF9F2',
    textMuted: '#E4DDF5',
    ornament: '#FFCFA3',
  },
  songket: {
    background: '#03241B',
    surface: '#073528',
    highlight: '#0A4433',
    border: '#1D5A45',
    text: '#FCF5E2',
    textMuted: '#C3DBC9',
    ornament: '#D2B266',
  },
  paper: {
    background: '#FAF5E9',
    surface: '#F5EEDC',
    highlight: '#EDE4CD',
    border: '#CBC2AA',
    text: '#101A36',
    textMuted: '#4A5168',
    ornament: '#101A36',
  },
};

export const FONT_FAMILIES: Record<Schemas['ThemeFont'], string> = {
  sora: 'Sora',
  outfit: 'Outfit',
  archivo: 'Archivo',
  barlowCondensed: 'Barlow Condensed',
  sourceSerif: 'Source Serif 4',
};
