import type { ReactNode } from 'react';
import { Column, Sheet } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';
import { BalanceActions, type BalanceActionsProps } from './BalanceActions';

/** One player's charges, given as `children`, under the actions that cover all of them. */
export function PlayerChargesSheet({
  children,
  ...props
}: BalanceActionsProps & { children: ReactNode }): ReactNode {
  const translator = useTranslation();
  const hasBalance = props.sums.openCount > 0 || props.sums.pendingDeskFils > 0;
  return (
    <Sheet title={formatPersonName(translator, props.user)} onClose={props.onClose}>
      {hasBalance && <BalanceActions {...props} />}
      <Column>{children}</Column>
    </Sheet>
  );
}
