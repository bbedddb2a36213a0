import type { ReactNode } from 'react';
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTranslation } from '@/i18n';
import {
  ARABIC_LINE_HEIGHT_EM,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  createStyles,
  type Palette,
  type TextVariant,
  type Tone,
} from '@/theme';
import { UnbreakableText } from './UnbreakableText';

const ARABIC_LETTER = /[\u0621-\u064a]/;
/** Captures the output of `formatFils`, so `split` returns each amount at an odd index. */
const AMOUNT = /(AED -?[\d,]+\.\d\d)/;

export type TextColor = Tone | 'text' | 'quiet' | 'onAccent' | 'court';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'start' | 'center' | 'end';
  /** Takes the remaining width of a row, and wraps within it. */
  grow?: boolean;
}

export function getTextColor(palette: Palette, color: TextColor): string {
  if (color === 'text' || color === 'quiet' || color === 'onAccent') return palette[color];
  return color === 'court' ? palette.court.text : palette.tones[color].text;
}

/** Aligns by the layout's direction, not the text's own. Phones mirror left and right; browsers do not. */
function useTextAlign(align: NonNullable<TextProps['align']>): 'left' | 'center' | 'right' {
  const isMirrored = useTranslation().isRtl && Platform.OS === 'web';
  if (align === 'center') return align;
  return (align === 'start') === isMirrored ? 'right' : 'left';
}

function getArabicLineHeight(variant: TextVariant): number {
  return Math.ceil(TEXT_VARIANTS[variant].fontSize * ARABIC_LINE_HEIGHT_EM);
}

/** An amount on its own wraps only where it cannot fit, and should then break at its space. */
function preventAmountBreaks(text: string): ReactNode {
  const firstAmount = AMOUNT.exec(text)?.[0];
  if (firstAmount === undefined || firstAmount === text) return text;
  return text
    .split(AMOUNT)
    .map((part, index) => (index % 2 === 1 ? <UnbreakableText key={index} text={part} /> : part));
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  grow,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const textAlign = useTextAlign(align);
  const isArabic = typeof children === 'string' && ARABIC_LETTER.test(children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isArabic && { lineHeight: getArabicLineHeight(variant) },
        styles[color],
        styles[textAlign],
        grow && styles.grow,
        style,
      ]}
    >
      {typeof children === 'string' ? preventAmountBreaks(children) : children}
    </NativeText>
  );
}

const useStyles = createStyles((palette) => {
  const toColorStyle = (color: TextColor): TextStyle => ({ color: getTextColor(palette, color) });
  return {
    ...TEXT_VARIANTS,
    base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    grow: { flex: 1 },
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
    text: toColorStyle('text'),
    quiet: toColorStyle('quiet'),
    onAccent: toColorStyle('onAccent'),
    court: toColorStyle('court'),
    neutral: toColorStyle('neutral'),
    accent: toColorStyle('accent'),
    success: toColorStyle('success'),
    warning: toColorStyle('warning'),
    danger: toColorStyle('danger'),
    info: toColorStyle('info'),
  };
});
