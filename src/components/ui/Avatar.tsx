import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '@/theme';
import { AvatarArt } from './Drawing';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const INITIALS_TONES: Tone[] = ['accent', 'info', 'warning', 'success'];
const INITIALS_VARIANTS = { 28: 'micro', 36: 'label', 44: 'strong', 72: 'title' } as const;

export type AvatarPerson = Pick<Person, 'id' | 'displayName' | 'avatarId' | 'photoUrl'>;

interface AvatarProps {
  person: AvatarPerson;
  size?: keyof typeof INITIALS_VARIANTS;
}

function getInitials(displayName: string): string {
  return displayName
    .split(' ', 2)
    .map((word) => [...word][0] ?? '')
    .join('\u200c')
    .toUpperCase();
}

/** Decorative: show the person's name beside it. A photo covers the art or initials once it loads. */
export function Avatar({ person, size = 36 }: AvatarProps): ReactNode {
  const tone = INITIALS_TONES[person.id.charCodeAt(0) % INITIALS_TONES.length] ?? 'accent';
  const frame = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: usePalette().tones[tone].fill,
  };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {person.avatarId ? (
        <AvatarArt avatarId={person.avatarId} size={size} />
      ) : (
        <Text variant={INITIALS_VARIANTS[size]} color={tone} allowFontScaling={false}>
          {getInitials(person.displayName)}
        </Text>
      )}
      {person.photoUrl ? (
        <RemoteImage path={person.photoUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
