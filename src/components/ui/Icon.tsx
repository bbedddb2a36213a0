import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { usePalette } from '@/theme';
import { getTextColor, type TextColor } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

export const ICON_FONT = Feather.font;

const DIRECTIONAL_ICON = /left|right|send|log-/;

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. Arrows mirror in Arabic. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  const isMirrored = useTranslation().isRtl && DIRECTIONAL_ICON.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={getTextColor(palette, color)}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
