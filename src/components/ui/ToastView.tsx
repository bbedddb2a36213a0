import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Toast } from '@/store/state';
import { useStores } from '@/store/useStores';
import {
  COLUMN_WIDTH,
  RADIUS,
  SPACING,
  TOAST_DURATION_MS,
  createStyles,
  usePalette,
} from '@/theme';
import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function ToastView({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { overlays } = useStores();
  const { message, tone, action } = toast;
  const colors = usePalette().tones[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => overlays.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [overlays, toast]);

  function runAction(): void {
    overlays.setState({ toast: null });
    action?.onPress();
  }

  return (
    <Row
      style={[
        styles.toast,
        !action && styles.passive,
        { backgroundColor: colors.fill, borderColor: colors.text },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text color={tone}>{message}</Text>
      {action && <Button isCompact variant="plain" label={action.label} onPress={runAction} />}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  toast: {
    maxWidth: COLUMN_WIDTH,
    minHeight: 52,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: `0 4px 12px ${palette.scrim}`,
  },
  passive: { pointerEvents: 'none' },
}));
