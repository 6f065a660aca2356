export const COLOUR_ROLES = ['background', 'text', 'accent'] as const;
export type ColourRole = (typeof COLOUR_ROLES)[number];

/** Suggested colours. Each name is a key of themes.colourNames. */
export const SWATCHES = {
  background: [
    ['navy', '#0A1A3C'],
    ['teal', '#04303A'],
    ['green', '#06301F'],
    ['maroon', '#380A16'],
    ['purple', '#22103F'],
    ['brown', '#2B1A0E'],
    ['black', '#0A0A0C'],
    ['cream', '#FAF3E0'],
    ['mint', '#E6F5EC'],
    ['sky', '#E5F0FB'],
    ['white', '#FFFFFF'],
  ],
  text: [
    ['white', '#FFFFFF'],
    ['cream', '#FFF1CF'],
    ['gold', '#FFDD8A'],
    ['mint', '#CFF5DE'],
    ['sky', '#D3E8FF'],
    ['pink', '#FFDDE4'],
    ['black', '#0A0A0C'],
    ['navy', '#10204A'],
    ['green', '#083B26'],
    ['maroon', '#4D0D1C'],
    ['brown', '#3A2412'],
  ],
  accent: [
    ['gold', '#E0B554'],
    ['orange', '#FF9A4D'],
    ['pink', '#FF9DB4'],
    ['mint', '#6FE3A8'],
    ['sky', '#7CC7FF'],
    ['white', '#FFFFFF'],
    ['green', '#12734B'],
    ['teal', '#0B6F7F'],
    ['navy', '#1F4FB0'],
    ['purple', '#6339B5'],
    ['maroon', '#8E1F3C'],
  ],
} as const satisfies Record<ColourRole, readonly (readonly [name: string, colour: string])[]>;
