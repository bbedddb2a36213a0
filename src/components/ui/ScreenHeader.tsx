import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslation } from '@/i18n';
import { MAX_BAR_FONT_SCALE } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is no history. Omit it on a tab. */
  parentHref?: Href;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

function BackButton({ parentHref }: { parentHref: Href }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(parentHref);
  useAndroidBack(goBack);
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />;
}

export function ScreenHeader({
  title,
  subtitle,
  parentHref,
  actions,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="sm">
      {parentHref ? <BackButton parentHref={parentHref} /> : null}
      <Column grow gap="none">
        <Text {...TEXT_PROPS} variant={parentHref ? 'heading' : 'display'} role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text {...TEXT_PROPS} variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}
