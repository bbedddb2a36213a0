import { randomBytes } from 'node:crypto';
import { LIMITS, addMinutesTo, type AuthorizationRequest, type Credentials } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThan, MoreThan } from 'typeorm';
import { toAccount } from '#modules/users/user-views';
import { UserEntity } from '#modules/users/user.entity';
import { UsersService } from '#modules/users/users.service';
import { IdentityProvider, type VerifiedIdentity } from '#platform/auth/identity-provider';
import { TokenService } from '#platform/auth/token.service';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { PublicContext } from '#platform/http/route';
import { Sweeper } from '#platform/jobs/sweeper';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { ExternalIdentityEntity } from './external-identity.entity';
import { SignInNonceEntity } from './sign-in-nonce.entity';

/** Long enough to reset a password at the provider on the way. */
const NONCE_LIFETIME_MIN = 30;

@Injectable()
export class ExternalSignInService {
  constructor(
    private readonly provider: IdentityProvider,
    private readonly transactions: Transactions,
    private readonly tokens: TokenService,
    private readonly users: UsersService,
    private readonly rateLimiter: RateLimiter,
    sweeper: Sweeper,
  ) {
    sweeper.registerCleanup(({ db, now }) =>
      db.delete(SignInNonceEntity, { expiresAt: LessThan(now) }),
    );
  }

  async startSignIn(context: PublicContext<'startExternalSignIn'>): Promise<AuthorizationRequest> {
    const { db, now, networkAddress } = context;
    await this.rateLimiter.consume('nonce', networkAddress, LIMITS.signInCodesPerAddressPerHour);
    const { clientId, authorizationEndpoint, tokenEndpoint } = await this.provider.loadMetadata();
    const nonce = randomBytes(32).toString('base64url');
    await db.insert(SignInNonceEntity, {
      nonceHash: this.tokens.hashSecret(nonce),
      expiresAt: addMinutesTo(now, NONCE_LIFETIME_MIN),
    });
    return { clientId, authorizationEndpoint, tokenEndpoint, nonce };
  }

  async finishSignIn({ body }: PublicContext<'finishExternalSignIn'>): Promise<Credentials> {
    const identity = await this.provider.verifyIdToken(body.idToken);
    return this.transactions.run(null, async (work) => {
      await this.consumeNonce(work, identity.nonce);
      const user = await this.findOrLinkUser(work, identity);
      return { token: await this.tokens.issueToken(work, user.id), user: toAccount(user) };
    });
  }

  private async consumeNonce({ db, now }: UnitOfWork, nonce: string): Promise<void> {
    const { affected } = await db.delete(SignInNonceEntity, {
      nonceHash: this.tokens.hashSecret(nonce),
      expiresAt: MoreThan(now),
    });
    if (affected === 0) throw new ApiError('id_token_rejected');
  }

  /** An identity without a verified address gets an account of its own, with no address. */
  private async findOrLinkUser(work: UnitOfWork, identity: VerifiedIdentity): Promise<UserEntity> {
    const { db, now } = work;
    const { issuer, subject, verifiedEmail } = identity;
    // Two simultaneous first sign-ins of one subject must create one user.
    await db.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [issuer, subject]);
    const link = await db.findOne(ExternalIdentityEntity, {
      where: { issuer, subject },
      relations: { user: true },
    });
    if (link) return link.user;

    const { id: userId } = verifiedEmail
      ? await this.users.findOrCreateByEmail(work, verifiedEmail)
      : await db.save(UserEntity, { createdAt: now });
    await db.insert(ExternalIdentityEntity, { issuer, subject, userId });
    return db.findOneByOrFail(UserEntity, { id: userId });
  }
}
