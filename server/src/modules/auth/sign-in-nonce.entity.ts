import type { Instant } from '@arba/domain';
import { Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '#platform/database/columns';

/** An external sign-in that has started. Accepting its ID token deletes the row. */
@Entity('sign_in_nonces')
export class SignInNonceEntity {
  @PrimaryColumn('text')
  nonceHash!: string;

  @InstantColumn()
  expiresAt!: Instant;
}
