import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Court, CourtSeat, Icon, Row, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles, usePalette } from '@/theme';

interface LookPreviewProps {
  isSelected: boolean;
  onPress: () => void;
}

/** A small screen drawn with the real components, in the palette of the surrounding context. */
export function LookPreview({ isSelected, onPress }: LookPreviewProps): ReactNode {
  const styles = useStyles();
  const { name, glow, page } = usePalette();
  const { t } = useTranslation();
  const account = useAccount();
  const label = t(`appearance.looks.${name}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.frame, isSelected && styles.selected]}
    >
      <LinearGradient colors={[glow, page]} style={styles.page}>
        <Row>
          <Text grow variant="strong">
            {label}
          </Text>
          <Icon name={isSelected ? 'check-circle' : 'circle'} color="accent" />
        </Row>
        <Court
          sideA={<CourtSeat isCompact person={account} />}
          sideB={<CourtSeat isCompact person={null} />}
        />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    flexGrow: 1,
    flexBasis: '40%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.accent },
  page: { flexGrow: 1, gap: SPACING.sm, padding: 12, backgroundColor: palette.page },
}));
