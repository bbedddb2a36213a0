import type { OfferAudience, PlayerAction } from '@arba/domain';
import type { ReactNode } from 'react';
import { useCheckIn } from '@/features/gameDay/hooks/useCheckIn';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useEnqueueAction, usePendingEntries } from '@/hooks/useOutbox';
import { useOwnActions } from '../hooks/useOwnActions';
import { PlaceButtons, type PlaceButtonsProps } from './PlaceButtons';

/** These bypass the outbox, so they wait for it: otherwise they could overtake an earlier tap. */
const DIRECT_ACTIONS: PlayerAction[] = ['acceptOffer', 'withdrawOffer'];

type OwnPlaceButtonsProps = Pick<PlaceButtonsProps, 'session' | 'hint' | 'isCompact'>;

export function OwnPlaceButtons(props: OwnPlaceButtonsProps): ReactNode {
  const { session } = props;
  const actions = useOwnActions(session);
  const enqueueAction = useEnqueueAction(session.id);
  const { checkIn, isLocating } = useCheckIn(session);
  const acceptOffer = useApiCommand('acceptOffer');
  const withdrawOffer = useApiCommand('withdrawOffer');
  const hasPendingEntries = usePendingEntries(session.id).length > 0;
  const params = { id: session.id };

  function performAction(action: PlayerAction, audience?: OfferAudience): void {
    switch (action) {
      case 'join':
      case 'takeFreePlace':
        return enqueueAction({ type: 'join', expect: 'confirmed' });
      case 'joinStandby':
        return enqueueAction({ type: 'join' });
      case 'drop':
      case 'offer':
        return enqueueAction({ type: 'drop', audience });
      case 'widenOffer':
        return enqueueAction({ type: 'drop', audience: 'group' });
      case 'checkIn':
        return void checkIn();
      case 'acceptOffer':
        return void acceptOffer.sendWithToast({ params });
      case 'withdrawOffer':
        return void withdrawOffer.sendWithToast({ params });
    }
  }

  return (
    <PlaceButtons<PlayerAction>
      {...props}
      actions={actions}
      isBusy={isLocating || acceptOffer.isPending || withdrawOffer.isPending}
      disabledActions={hasPendingEntries ? DIRECT_ACTIONS : []}
      onAction={performAction}
    />
  );
}
