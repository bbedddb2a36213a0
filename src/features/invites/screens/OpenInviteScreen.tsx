import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AuthGate } from '@/features/auth/components/AuthGate';
import { InviteAcceptance } from '../components/InviteAcceptance';
import { InviteReview } from '../components/InviteReview';
import { inviteAgreement } from '../inviteAgreement';

/** Shows the invite to anyone. Sign-in and profile creation come only after they agree to it. */
export function OpenInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const hasAgreed = useStore(inviteAgreement, (agreement) => agreement.code === code);
  useEffect(() => () => inviteAgreement.setState({ code: null }), []);

  if (!hasAgreed)
    return <InviteReview code={code} onAgree={() => inviteAgreement.setState({ code })} />;
  return (
    <AuthGate>
      <InviteAcceptance code={code} />
    </AuthGate>
  );
}
