import type { AvatarId } from '@arba/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AVATAR_DRAWINGS } from '@/theme/avatarDrawings';
import { DRAWING_SIZE, toPathProps, type Shape } from '@/theme/drawing';
import { LOGO_SHAPES } from '@/theme/logo';

const Drawing = memo(function Drawing({
  shapes,
  size,
}: {
  shapes: Shape[];
  size: number;
}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
      {shapes.map((shape, index) => (
        <Path key={index} {...toPathProps(shape)} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
});

export function AvatarArt({ avatarId, size }: { avatarId: AvatarId; size: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: size * 0.3 }]}>
      <Drawing shapes={AVATAR_DRAWINGS[avatarId]} size={size} />
    </View>
  );
}

export function Logo({ size = 120 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden style={styles.logo}>
      <Drawing shapes={LOGO_SHAPES} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, logo: { alignSelf: 'center' } });
