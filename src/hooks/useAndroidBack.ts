import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` where it would leave the app for lack of history. */
export function useAndroidBack(onBack: () => void): void {
  const router = useRouter();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [router, isFocused, onBack]);
}
