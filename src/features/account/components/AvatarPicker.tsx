import { AVATAR_IDS, type AvatarId } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AvatarArt, Icon, Row, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';

export interface AvatarPickerProps {
  avatarId: AvatarId | null;
  /** Receives null when the chosen avatar is tapped again. */
  onChange: (avatarId: AvatarId | null) => void;
}

export function AvatarPicker({ avatarId: selectedId, onChange }: AvatarPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row
      wrap
      gap="none"
      justify="center"
      role="radiogroup"
      aria-label={t('profileForm.avatar')}
      style={styles.grid}
    >
      {AVATAR_IDS.map((avatarId) => {
        const isSelected = avatarId === selectedId;
        return (
          <Touchable
            key={avatarId}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`profileForm.avatars.${avatarId}`)}
            onPress={() => onChange(isSelected ? null : avatarId)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AvatarArt avatarId={avatarId} size={44} />
            {isSelected && (
              <View style={styles.badge}>
                <Icon name="check" color="onAccent" size={12} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  // At most six to a row, so that a wide screen shows two full rows.
  grid: { maxWidth: 6 * 52, alignSelf: 'center' },
  option: { padding: 2, borderWidth: 2, borderRadius: RADIUS.card, borderColor: palette.card },
  selected: { borderColor: palette.accent },
  badge: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
