import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getScreen } from '@/features/shell/getScreen';
import { InviteReview } from '../components/InviteReview';

const AcceptInviteScreen = getScreen('AcceptInviteScreen');

/** Shows the invite to anyone. Sign-in and profile creation come only after they agree to it. */
export function OpenInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  // Holds the code itself, so that agreeing to one invite never accepts the next link opened here.
  const [agreedCode, setAgreedCode] = useState<string>();
  if (agreedCode === code) return <AcceptInviteScreen />;
  return <InviteReview code={code} onAgree={() => setAgreedCode(code)} />;
}
