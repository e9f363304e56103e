export const light = {
  ground: '#FAF6EF',
  raised: '#FFFDF9',
  well: '#F0EADF',
  ink: '#1A1714',
  quiet: '#655D53',
  rule: '#DDD4C5',
  /** The edge of a field or control: 3:1 against the ground, which a rule is not. */
  edge: '#8C8376',
  accent: '#0B5563',
  onAccent: '#FFFFFF',
  accentWash: '#E2ECEA',
  error: '#A3281C',
  scrim: 'rgba(20, 18, 16, 0.55)',
};

export type Palette = typeof light;

export const dark: Palette = {
  ground: '#141210',
  raised: '#1F1C19',
  well: '#2A2622',
  ink: '#F4EEE4',
  quiet: '#B0A79A',
  rule: '#3A352F',
  edge: '#7D7468',
  accent: '#7CC7D2',
  onAccent: '#06272D',
  accentWash: '#1A2E30',
  error: '#F2A097',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Marks drawn over a picture, which does not change with the theme. */
export const onPhoto = {
  paper: light.raised,
  ink: light.ink,
  accent: light.accent,
  /** Beside a product's picture that does not fill its frame. Shops shoot on white. */
  backdrop: '#FFFFFF',
  veil: 'rgba(255, 253, 249, 0.92)',
  shade: 'rgba(26, 23, 20, 0.45)',
  glow: 'rgba(124, 199, 210, 0.5)',
};

/** Apple allows its sign-in button in these two colours only. */
export const apple = { black: '#000000', white: '#FFFFFF' };
