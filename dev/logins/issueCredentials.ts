import type { Credentials } from '@arba/domain';
import { toAccount } from '@arba/server/modules/users/user-views';
import { UsersService } from '@arba/server/modules/users/users.service';
import { TokenService } from '@arba/server/platform/auth/token.service';
import { Transactions } from '@arba/server/platform/database/transactions';
import type { INestApplication } from '@nestjs/common';

/** Signs `email` in without a code, creating the account if there is none. */
export function issueCredentials(app: INestApplication, email: string): Promise<Credentials> {
  return app.get(Transactions).run(null, async (work) => {
    const user = await app.get(UsersService).findOrCreateByEmail(work, email);
    return { token: await app.get(TokenService).issueToken(work, user.id), user: toAccount(user) };
  });
}
