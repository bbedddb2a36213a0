import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme';

/** A native stack whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
