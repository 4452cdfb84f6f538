export {makeStyles} from './makeStyles';
export type {Palette, Tone} from './palettes';
export * from './scales';
export * from './textScale';
export {DarkModeContext, useColors} from './useColors';
