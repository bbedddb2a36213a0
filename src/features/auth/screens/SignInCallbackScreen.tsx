import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useGoBack } from '@/hooks/useGoBack';

/**
 * Where the identity provider redirects. In a browser's pop-up it hands the result to the opener,
 * which closes the pop-up. On a phone the result has already arrived, so it only goes back.
 */
export function SignInCallbackScreen(): null {
  const goBack = useGoBack('/');
  useFocusEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  });
  return null;
}
