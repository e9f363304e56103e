import type { TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sharp: 2, sheet: 16, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** A finger that moves less than this is tapping. */
export const DRAG_FROM = 10;
/** Width over height of every product picture. */
export const PICTURE_SHAPE = 4 / 5;
export const MOTION_MS = 200;

// The file holds one weight. Asking for bold as well would make Android fall back to the system face.
const display = { fontFamily: 'BodoniModa-SemiBold', fontWeight: 'normal' } as const;

export const typeScale = {
  display: { ...display, fontSize: 40, lineHeight: 46, letterSpacing: -0.5 },
  title: { ...display, fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  heading: { ...display, fontSize: 22, lineHeight: 28 },
  price: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 19 },
  fine: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 1.1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
