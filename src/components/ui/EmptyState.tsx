import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { Court } from './Court';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.drawing}>
        <Court />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <View style={styles.badge}>
            <Icon name={icon} color="onAccent" size={24} />
          </View>
        </Column>
      </View>
      <Column gap="xs">
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="quiet" align="center">
          {message}
        </Text>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  container: { width: '100%', maxWidth: 340, alignSelf: 'center', paddingVertical: SPACING.xl },
  drawing: { width: 160, alignSelf: 'center' },
  badge: { padding: 12, borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
