import type { RunningServer } from '@arba/server/bootstrap';
import { TEST_LOGINS } from '../logins/accounts';
import { issueCredentials } from '../logins/issueCredentials';
import type { SeedClock } from './seedClock';

export async function seedDatabase({ app }: RunningServer, clock: SeedClock): Promise<void> {
  clock.setNow(new Date().toISOString());
  for (const { email } of TEST_LOGINS) await issueCredentials(app, email);
}
