export interface Palette {
  page: string;
  card: string;
  inset: string;
  border: string;
  /** The edge of an input or an unchosen control: 3:1 on every ground. */
  outline: string;
  heading: string;
  body: string;
  secondary: string;
  accent: string;
  accentTint: string;
  onAccent: string;
  good: string;
  goodTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  neutral: string;
  neutralTint: string;
  scrim: string;
  /** For pictures only, never behind text. */
  hill: string;
  lamp: string;
}

/** A colour with a meaning. Each has a strong form and a tint to draw it on. */
export type Tone = 'accent' | 'good' | 'warning' | 'danger' | 'neutral';

export const light: Palette = {
  page: '#FAF8F4',
  card: '#FFFFFF',
  inset: '#F1EEE7',
  border: '#DEDAD1',
  outline: '#868296',
  heading: '#1E1B34',
  body: '#3B3950',
  secondary: '#5D5A70',
  accent: '#4338CA',
  accentTint: '#E9E7FB',
  onAccent: '#FFFFFF',
  good: '#146C3B',
  goodTint: '#E1F3E7',
  warning: '#7A4B00',
  warningTint: '#FFF1C7',
  danger: '#B3261E',
  dangerTint: '#FCE8E5',
  neutral: '#4D4A62',
  neutralTint: '#EFECE4',
  scrim: 'rgba(0, 0, 0, 0.55)',
  hill: '#C5C0F4',
  lamp: '#FBD479',
};

export const dark: Palette = {
  page: '#11132A',
  card: '#1D2040',
  inset: '#171A34',
  border: '#363A63',
  outline: '#777BA8',
  heading: '#F7F6FF',
  body: '#D3D4EA',
  secondary: '#A6A9C9',
  accent: '#A5B4FC',
  accentTint: '#2C3066',
  onAccent: '#14163A',
  good: '#5FD99A',
  goodTint: '#16382F',
  warning: '#FBC65A',
  warningTint: '#3D3118',
  danger: '#FF9C94',
  dangerTint: '#47222E',
  neutral: '#C2C4DE',
  neutralTint: '#2B2E52',
  scrim: 'rgba(0, 0, 0, 0.55)',
  hill: '#3B4088',
  lamp: '#FBC65A',
};
