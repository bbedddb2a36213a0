import type { Confirmation } from '@/store/state';
import { useStores } from '@/store/useStores';

/** Returns a function that shows a confirmation and resolves to the user's answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { overlays } = useStores();
  return async (confirmation) => {
    const isConfirmed = await new Promise<boolean>((resolve) =>
      overlays.setState({ confirmation: { ...confirmation, resolve } }),
    );
    overlays.setState({ confirmation: null });
    return isConfirmed;
  };
}
