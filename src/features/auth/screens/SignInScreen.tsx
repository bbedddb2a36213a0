import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Logo, Row, Screen, Text } from '@/components/ui';
import { useServices } from '@/core/services';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { ExternalSignIn } from '../components/ExternalSignIn';
import { LanguageButton } from '../components/LanguageButton';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { SignInFooter } = useServices();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <Row justify="flex-end" style={styles.topBar}>
        <LanguageButton />
      </Row>
      <Column gap="lg" justify="center" style={styles.panel}>
        <Column gap="xs">
          <Logo size={96} />
          <Text variant="display" align="center" role="heading">
            {t('common.appName')}
          </Text>
          <Text color="quiet" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <Column gap="md">
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
            <ExternalSignIn />
          </Column>
        )}
        {SignInFooter && <SignInFooter />}
      </Column>
      <Row justify="center">
        <Button
          isCompact
          variant="plain"
          label={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { paddingTop: SPACING.sm },
  panel: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center' },
});
