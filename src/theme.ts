import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import type { Language } from './api/types';

const BRAND_COLORS = {
  brandStart: '#A01A40',
  brandEnd: '#5A0D24',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#F6DCE3',
  paper: '#FFFFFF',
  onPaper: '#1D1719',
  scrim: '#000000A6',
  transparent: 'transparent',
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0B0A0C',
  surface: '#1B191C',
  surfaceRaised: '#28252A',
  border: '#332F35',
  inputBorder: '#736C75',
  text: '#F7F4F2',
  textSecondary: '#B3ACB1',
  primary: '#AD1B3F',
  primaryContainer: '#35121D',
  onPrimaryContainer: '#F58BA3',
  accent: '#74CFEF',
  success: '#8FDDAA',
  successContainer: '#14301F',
  warning: '#F5C869',
  warningContainer: '#382A0C',
  error: '#FF9E94',
  errorContainer: '#3F1715',
  info: '#8FD8F2',
  infoContainer: '#10303C',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#FAF7F5',
  surface: '#FFFFFF',
  surfaceRaised: '#F1ECE9',
  border: '#E6DFDB',
  inputBorder: '#8C848A',
  text: '#1D1719',
  textSecondary: '#655D62',
  primary: '#8A1538',
  primaryContainer: '#F7E6EA',
  onPrimaryContainer: '#8A1538',
  accent: '#0A6585',
  success: '#17592F',
  successContainer: '#DFF3E5',
  warning: '#6B4A00',
  warningContainer: '#FCF0D2',
  error: '#9B1C14',
  errorContainer: '#FCE3E0',
  info: '#0A5570',
  infoContainer: '#DCF1F9',
};

export const COLOR_SCHEMES = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ColorScheme = keyof typeof COLOR_SCHEMES;

export const TONES = {
  brand: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export type TextVariant =
  'display' | 'title' | 'heading' | 'code' | 'body' | 'label' | 'caption' | 'captionStrong' | 'small';

// Each weight is its own font file, named by its PostScript name, so no style sets fontWeight.
const SERIF: TextStyle = { fontFamily: 'PlayfairDisplay-Bold', fontVariant: ['lining-nums'] };
const CODE: TextStyle = { fontFamily: 'Roboto-Medium', fontSize: 26, lineHeight: 36, letterSpacing: 1 };

export const TYPOGRAPHY: Record<Language, Record<TextVariant, TextStyle>> = {
  en: {
    display: { ...SERIF, fontSize: 40, lineHeight: 52 },
    title: { ...SERIF, fontSize: 30, lineHeight: 38 },
    heading: { ...SERIF, fontSize: 21, lineHeight: 28 },
    code: CODE,
    body: { fontFamily: 'Roboto-Regular', fontSize: 16, lineHeight: 24 },
    label: { fontFamily: 'Roboto-Medium', fontSize: 16, lineHeight: 24 },
    caption: { fontFamily: 'Roboto-Regular', fontSize: 14, lineHeight: 20 },
    captionStrong: { fontFamily: 'Roboto-Medium', fontSize: 14, lineHeight: 20 },
    small: { fontFamily: 'Roboto-Medium', fontSize: 13, lineHeight: 18 },
  },
  ar: {
    display: { fontFamily: 'Amiri-Bold', fontSize: 44, lineHeight: 64 },
    title: { fontFamily: 'Amiri-Bold', fontSize: 32, lineHeight: 48 },
    heading: { fontFamily: 'Amiri-Bold', fontSize: 24, lineHeight: 34 },
    code: CODE,
    body: { fontFamily: 'IBMPlexSansArabic-Regular', fontSize: 16, lineHeight: 26 },
    label: { fontFamily: 'IBMPlexSansArabic-SemiBold', fontSize: 16, lineHeight: 26 },
    caption: { fontFamily: 'IBMPlexSansArabic-Regular', fontSize: 14, lineHeight: 22 },
    captionStrong: { fontFamily: 'IBMPlexSansArabic-SemiBold', fontSize: 14, lineHeight: 22 },
    small: { fontFamily: 'IBMPlexSansArabic-SemiBold', fontSize: 13, lineHeight: 20 },
  },
};

/** Large styles grow less than body text, as in the system's own apps, so that their words stay whole. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  code: 1.5,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };
export const RADIUS = 8;
export const PILL_RADIUS = 999;
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET = 48;
export const MOTION_DURATION_MS = 200;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLOR_SCHEMES[useContext(ColorSchemeContext)];
}
