import { useAccountSync } from '../hooks/useAccountSync';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks(): null {
  useAccountSync();
  return null;
}
