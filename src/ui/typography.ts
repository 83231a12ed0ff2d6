import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family for each weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

const { regular, medium, bold, extraBold } = FONT_FAMILIES;

export const FONT_ASSETS = {
  [regular]: AtkinsonHyperlegibleNext_400Regular,
  [medium]: AtkinsonHyperlegibleNext_500Medium,
  [bold]: AtkinsonHyperlegibleNext_700Bold,
  [extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
};

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 21 },
  bodyBold: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
