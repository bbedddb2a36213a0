import type { Instant } from '@arba/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '#platform/database/columns';

/** The latest code sent to an address. Asking again replaces it. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text')
  emailHash!: string;

  @Column('text')
  codeHash!: string;

  @Column('smallint')
  attemptCount!: number;

  @InstantColumn()
  expiresAt!: Instant;
}
