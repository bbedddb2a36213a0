import type { Charge, EntrySelection } from '@arba/domain';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface UndoEntries {
  undoEntries: (selection: EntrySelection) => void;
  /** Shows `message` in a toast that offers to undo `selection`. */
  offerUndo: (message: string, selection: EntrySelection | undefined) => void;
  isPending: boolean;
}

export function selectLastEntry({ id, entries }: Charge): EntrySelection | undefined {
  const entry = entries.at(-1);
  return entry && { chargeIds: [id], recordedAt: entry.recordedAt };
}

export function useUndoEntries(ledgerId: string): UndoEntries {
  const { t } = useTranslation();
  const toast = useToast();
  const { sendWithToast, isPending } = useApiCommand('undoChargeEntries');

  function undoEntries(body: EntrySelection): void {
    void sendWithToast({ params: { id: ledgerId }, body }, t('ledger.undone'));
  }

  function offerUndo(message: string, selection: EntrySelection | undefined): void {
    const action = selection && { label: t('common.undo'), onPress: () => undoEntries(selection) };
    toast.showSuccess(message, action);
  }

  return { undoEntries, offerUndo, isPending };
}
