import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Button, Row, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { createStyles } from '@/theme';
import { useExternalSignIn } from '../hooks/useExternalSignIn';

/** Renders nothing unless the server has an identity provider. */
export function ExternalSignIn(): ReactNode {
  const styles = useStyles();
  const { t, describeError } = useTranslation();
  // No live connection refreshes queries before sign-in, so this one follows the network itself.
  const isOnline = useStore(useStores().connection, (state) => state.isOnline);
  const provider = useApiQuery('getServerInfo', {}, { enabled: isOnline }).data
    ?.identityProviderName;
  const { startSignIn, isPending, failure } = useExternalSignIn();
  if (!provider) return null;
  return (
    <>
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="caption" color="quiet">
          {t('auth.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      {failure && !isPending && <Banner tone="danger" message={describeError(failure)} />}
      <Button
        variant="outlined"
        label={t('auth.continueWith', { provider })}
        isBusy={isPending}
        onPress={startSignIn}
      />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  rule: { flex: 1, height: 1, backgroundColor: palette.border },
}));
