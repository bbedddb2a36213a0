import type { ReactNode } from 'react';
import { TripMonitor } from '@/features/gameDay/components/TripMonitor';
import { NotificationTasks } from '@/features/reminders/components/NotificationTasks';
import { useAccountSync } from '../hooks/useAccountSync';
import { GameDayPrefetch } from './GameDayPrefetch';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks(): ReactNode {
  useAccountSync();
  return (
    <>
      <GameDayPrefetch />
      <NotificationTasks />
      <TripMonitor />
    </>
  );
}
