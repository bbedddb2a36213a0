import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';

/** A native stack whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={RenderErrorScreen}
    />
  );
}
