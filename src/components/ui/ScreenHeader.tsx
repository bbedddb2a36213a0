import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslation } from '@/i18n';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is no history. Omit it on a tab. */
  parentHref?: Href;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  parentHref,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(parentHref ?? '/');
  return (
    <Row gap="sm">
      {parentHref ? (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      ) : null}
      <Column grow gap="none">
        <Text variant={parentHref ? 'heading' : 'display'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}
