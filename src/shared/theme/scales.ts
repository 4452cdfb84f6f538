export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radius = {
  sm: 8,
  md: 12,
  tile: 14,
  lg: 16,
  xl: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 48;

/** Lines stay readable on a tablet or a phone held sideways. */
export const MAX_CONTENT_WIDTH = 600;

export const MAX_TEXT_SCALE = 2;

export const typography = {
  display: {fontSize: 32, lineHeight: 38, fontWeight: '800'},
  title: {fontSize: 24, lineHeight: 29, fontWeight: '800'},
  figure: {fontSize: 21, lineHeight: 26, fontWeight: '800'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 17, lineHeight: 23, fontWeight: '700'},
  body: {fontSize: 17, lineHeight: 24, fontWeight: '400'},
  caption: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  tag: {fontSize: 14, lineHeight: 18, fontWeight: '700'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '800'},
  tab: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
} as const;

export type TextVariant = keyof typeof typography;
