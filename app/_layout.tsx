import type { ReactNode } from 'react';
import { AppProviders } from '@/features/shell/components/AppProviders';
import { ScreenStack } from '@/features/shell/components/ScreenStack';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <ScreenStack />
    </AppProviders>
  );
}
