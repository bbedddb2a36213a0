import type { Instant, SessionOutcome } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

/** Derived from the signups of a finished session, so that one index serves a person's history. */
@Entity('session_outcomes')
@Index(['userId', 'sessionStart', 'sessionId'])
export class SessionOutcomeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @InstantColumn()
  sessionStart!: Instant;

  @Column('text')
  outcome!: SessionOutcome;
}
