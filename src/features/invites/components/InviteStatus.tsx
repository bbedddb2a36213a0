import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { InviteStatusView, type InviteStatusViewProps } from './InviteStatusView';

/** `InviteStatusView` inside the app's navigation. */
export function InviteStatus(props: Pick<InviteStatusViewProps, 'failure' | 'onRetry'>): ReactNode {
  const router = useRouter();
  return (
    <InviteStatusView {...props} parentHref="/" onEnterAnother={() => router.dismissTo('/join')} />
  );
}
