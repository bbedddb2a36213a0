import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen, Text } from '@/components/ui';
import { useServices } from '@/core/services';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Screen>
      <Column gap="lg" justify="center" style={styles.panel}>
        <Column gap="xs">
          <Text variant="display" align="center" role="heading">
            {t('common.appName')}
          </Text>
          <Text color="quiet" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        {email ? (
          <CodeForm email={email} onChangeEmail={() => setEmail(null)} />
        ) : (
          <EmailForm onCodeSent={setEmail} />
        )}
        {SignInFooter && <SignInFooter />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center', paddingTop: SPACING.lg },
});
