import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { COLUMN_WIDTH } from '@/theme';

/** In a phone's browser, hands the invite to the installed app. */
export function OpenAppButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  if (Platform.OS !== 'web' || width >= COLUMN_WIDTH) return null;
  return (
    <Button
      isCompact
      variant="plain"
      icon="smartphone"
      label={t('invites.preview.openApp')}
      onPress={() => openURL(`${Constants.expoConfig?.scheme}://join/${encodeURIComponent(code)}`)}
    />
  );
}
