import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';

export const FONT_ASSETS = { Rubik_400Regular, Rubik_600SemiBold };

const FONT_FAMILIES = { regular: 'Rubik_400Regular', strong: 'Rubik_600SemiBold' } as const;

/** iOS scales text by up to 3.6, at which single words no longer fit a phone's width. */
export const MAX_FONT_SCALE = 2;
/** For headers and tab bars, which do not scroll and must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Rubik's Arabic letters descend up to 0.43 em, and a shorter line clips their dots. */
export const ARABIC_LINE_HEIGHT_EM = 1.55;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.strong },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.strong },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.strong },
  strong: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.strong },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.strong },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  micro: { fontSize: 11, lineHeight: 16, fontFamily: FONT_FAMILIES.strong },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
