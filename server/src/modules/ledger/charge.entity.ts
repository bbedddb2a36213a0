import type { Charge, ChargeEntry, ChargeKind, ChargeStatus, Instant } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

/** Written only by `ChargeStore`, which derives the status and the three sums from `entries`. */
@Entity('charges')
@Unique(['sessionId', 'playerId', 'kind'])
@Index(['ledgerId', 'sessionStart', 'sessionId'])
@Index(['ledgerId', 'sessionStart', 'sessionId'], { where: `status = 'open'` })
@Index(['userId', 'sessionStart', 'sessionId'])
@Index(['userId', 'sessionStart', 'sessionId'], { where: `status = 'open'` })
@Check('"amountFils" = "paidFils" + "waivedFils" + "outstandingFils"')
@Check(`"amountFils" > 0 OR ("amountFils" = 0 AND entries <> '[]')`)
@Check(`(status = 'open') = ("outstandingFils" <> 0)`)
export class ChargeEntity implements Charge {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  /** The session's group or, for a friend game, the session itself. */
  @Column('uuid')
  ledgerId!: string;

  /** Copied for the indexes; a finished session cannot move. */
  @InstantColumn()
  sessionStart!: Instant;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  playerId!: string;

  @Column('text')
  kind!: ChargeKind;

  @Column('integer')
  amountFils!: number;

  @Column('jsonb')
  entries!: ChargeEntry[];

  @Column('boolean')
  isBilledToPayee!: boolean;

  @InstantColumn({ nullable: true })
  claimedAt!: Instant | null;

  @Column('text')
  status!: ChargeStatus;

  @Column('integer')
  paidFils!: number;

  @Column('integer')
  waivedFils!: number;

  @Column('integer')
  outstandingFils!: number;
}
