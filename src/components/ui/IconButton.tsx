import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE, RADIUS, createStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
