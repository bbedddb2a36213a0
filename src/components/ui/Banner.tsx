import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  children,
}: BannerProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={tone} />
        <Column grow gap="none">
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={tone}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { padding: 12, borderRadius: RADIUS.field } });
