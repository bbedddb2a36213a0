import type { ReactNode } from 'react';
import { AuthGate } from '@/features/auth/components/AuthGate';
import { BackgroundTasks } from '../components/BackgroundTasks';
import { ScreenStack } from '../components/ScreenStack';

export function SignedInLayout(): ReactNode {
  return (
    <AuthGate>
      <BackgroundTasks />
      <ScreenStack />
    </AuthGate>
  );
}
