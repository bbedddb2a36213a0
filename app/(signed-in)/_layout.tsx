import type { ReactNode } from 'react';
import { AuthGate } from '@/features/auth/components/AuthGate';
import { BackgroundTasks } from '@/features/shell/components/BackgroundTasks';
import { ScreenStack } from '@/features/shell/components/ScreenStack';

export default function SignedInLayout(): ReactNode {
  return (
    <AuthGate>
      <BackgroundTasks />
      <ScreenStack />
    </AuthGate>
  );
}
