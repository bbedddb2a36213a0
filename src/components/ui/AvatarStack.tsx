import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING, createStyles } from '@/theme';
import { Avatar, type AvatarPerson } from './Avatar';
import { Row } from './Layout';
import { Text } from './Text';

const VISIBLE_COUNT = 5;

export function AvatarStack({ people }: { people: AvatarPerson[] }): ReactNode {
  const styles = useStyles();
  const hiddenCount = people.length - VISIBLE_COUNT;
  return (
    <Row aria-hidden gap="xs">
      <Row gap="none">
        {people.slice(0, VISIBLE_COUNT).map((person, index) => (
          <View key={person.id} style={[styles.ring, index > 0 && styles.overlap]}>
            <Avatar person={person} size={28} />
          </View>
        ))}
      </Row>
      {hiddenCount > 0 && <Text variant="label" color="quiet">{`+${hiddenCount}`}</Text>}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  ring: { borderWidth: 2, borderRadius: 10, borderColor: palette.card },
  overlap: { marginStart: -SPACING.sm },
}));
