import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AuthGate } from '@/features/auth/components/AuthGate';
import { InviteAcceptance } from '../components/InviteAcceptance';
import { InviteReview } from '../components/InviteReview';
import { visitorAgreement } from '../visitorAgreement';

/** Shows the invite to anyone. Sign-in and profile creation come only after they agree to it. */
export function OpenInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  // Holds the code itself, so that agreeing to one invite never accepts the next link opened here.
  const [agreedCode, setAgreedCode] = useState(visitorAgreement.getState().code);
  useEffect(() => visitorAgreement.setState({ code: null }), []);

  if (agreedCode !== code) return <InviteReview code={code} onAgree={() => setAgreedCode(code)} />;
  return (
    <AuthGate>
      <InviteAcceptance code={code} />
    </AuthGate>
  );
}
