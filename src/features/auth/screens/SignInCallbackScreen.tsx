import { useRouter } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';

/** Hands the provider's redirect from a browser's pop-up to the page that opened it. */
export function SignInCallbackScreen(): null {
  const router = useRouter();
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') router.replace('/');
  }, [router]);
  return null;
}
