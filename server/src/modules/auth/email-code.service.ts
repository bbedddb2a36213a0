import { randomInt } from 'node:crypto';
import {
  LIMITS,
  SIGN_IN_CODE_LENGTH,
  addMinutesTo,
  type Credentials,
  type Locale,
} from '@arba/domain';
import { Inject, Injectable } from '@nestjs/common';
import { LessThan, MoreThan } from 'typeorm';
import { toAccount } from '#modules/users/user-views';
import { UsersService } from '#modules/users/users.service';
import { TokenService } from '#platform/auth/token.service';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { PublicContext } from '#platform/http/route';
import { Sweeper } from '#platform/jobs/sweeper';
import { LOGGER, type Logger } from '#platform/logger';
import { translateMail } from '#platform/mail/mail-strings';
import { Mailer } from '#platform/mail/mailer';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { SignInCodeEntity } from './sign-in-code.entity';

@Injectable()
export class EmailCodeService {
  constructor(
    private readonly transactions: Transactions,
    private readonly tokens: TokenService,
    private readonly users: UsersService,
    private readonly mailer: Mailer,
    private readonly rateLimiter: RateLimiter,
    sweeper: Sweeper,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    sweeper.registerCleanup(({ db, now }) =>
      db.delete(SignInCodeEntity, { expiresAt: LessThan(now) }),
    );
  }

  /** Never reads the users table, so the answer cannot tell whether the address has an account. */
  async sendCode({
    db,
    now,
    body,
    networkAddress,
  }: PublicContext<'requestEmailCode'>): Promise<object> {
    const { email, locale } = body;
    await this.rateLimiter.consume(
      'code-by-address',
      networkAddress,
      LIMITS.signInCodesPerAddressPerHour,
    );
    await this.rateLimiter.consume('code-by-email', email, LIMITS.signInCodesPerEmailPerHour);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const row: SignInCodeEntity = {
      emailHash: this.tokens.hashSecret(email),
      codeHash: this.hashCode(email, code),
      attemptCount: 0,
      expiresAt: addMinutesTo(now, LIMITS.signInCodeLifetimeMin),
    };
    await db.upsert(SignInCodeEntity, row, ['emailHash']);
    await this.mailCode(email, code, locale);
    return {};
  }

  async verifyCode({ body }: PublicContext<'verifyEmailCode'>): Promise<Credentials> {
    // The transaction returns null instead of throwing, so that a failed attempt is committed.
    const credentials = await this.transactions.run(null, async (work) => {
      if (!(await this.consumeCode(work, body.email, body.code))) return null;
      const user = await this.users.findOrCreateByEmail(work, body.email);
      return { token: await this.tokens.issueToken(work, user.id), user: toAccount(user) };
    });
    if (!credentials) throw new ApiError('sign_in_code_rejected');
    return credentials;
  }

  private hashCode(email: string, code: string): string {
    return this.tokens.hashSecret(`${email}:${code}`);
  }

  private async consumeCode(
    { db, now }: UnitOfWork,
    email: string,
    code: string,
  ): Promise<boolean> {
    const emailHash = this.tokens.hashSecret(email);
    const stored = await db.findOne(SignInCodeEntity, {
      where: {
        emailHash,
        expiresAt: MoreThan(now),
        attemptCount: LessThan(LIMITS.signInCodeAttempts),
      },
      lock: { mode: 'pessimistic_write' },
    });
    if (!stored) return false;

    const isMatch = stored.codeHash === this.hashCode(email, code);
    if (isMatch) await db.delete(SignInCodeEntity, { emailHash });
    else await db.increment(SignInCodeEntity, { emailHash }, 'attemptCount', 1);
    return isMatch;
  }

  /** Sent directly: a queued job would store the code in clear text. */
  private async mailCode(email: string, code: string, locale: Locale): Promise<void> {
    try {
      await this.mailer.sendMail(email, {
        locale,
        subject: translateMail('signInSubject', locale, { code }),
        heading: translateMail('signInHeading', locale),
        highlight: code,
        paragraphs: [
          translateMail('signInBody', locale, { minutes: LIMITS.signInCodeLifetimeMin }),
        ],
      });
    } catch (error) {
      this.logger.warn({ err: error }, 'Sending a sign-in code failed');
      throw new ApiError('mail_unavailable');
    }
  }
}
