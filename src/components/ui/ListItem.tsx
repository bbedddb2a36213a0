import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the text, such as an avatar. */
  leading?: ReactNode;
  /** Text or a pill after the title, inside the tappable area. */
  detail?: ReactNode;
  /** A control of its own at the end, outside the tappable area. */
  action?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListItem({
  title,
  subtitle,
  icon,
  leading,
  detail,
  action,
  onPress,
  isDestructive,
}: ListItemProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <Column grow gap="none">
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {detail}
      {onPress && !action && !isDestructive && <Icon name="chevron-right" color="quiet" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.xs,
  },
});
