import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthGate } from '@/features/auth/components/AuthGate';
import { InviteAcceptance } from '../components/InviteAcceptance';

export function AcceptInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <AuthGate>
      <InviteAcceptance code={code} />
    </AuthGate>
  );
}
