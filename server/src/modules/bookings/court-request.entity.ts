import type { BookingEventKind, BookingState, Instant } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  VirtualColumn,
} from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';

/** Keeps its own copy of the times, so a club learns nothing of a session that went elsewhere. */
@Entity('court_requests')
@Index(['sessionId'], { unique: true, where: `state NOT IN ('declined', 'cancelled')` })
@Index(['sessionId', 'sequence'])
@Index(['clubId', 'start', 'sequence'])
@Index(['clubId', 'start', 'sequence'], { where: `state IN ('pending', 'suggested')` })
@Index(['clubId', 'lastMessageAt', 'sequence'])
@Index(['holdExpiresAt'], { where: '"holdExpiresAt" IS NOT NULL' })
@Check(`(state = 'suggested') = ("suggestedStart" IS NOT NULL AND "holdExpiresAt" IS NOT NULL)`)
export class CourtRequestEntity implements BookingState {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  @Column('uuid')
  @ForeignKey(() => ClubEntity)
  clubId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  /** Null for a request that no person sent, such as one for a recurring session. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  requestedBy!: string | null;

  @Column('text')
  state!: BookingState['state'];

  @Column('text')
  lastEvent!: BookingEventKind;

  @InstantColumn()
  start!: Instant;

  @Column('smallint')
  durationMin!: number;

  @Column('smallint')
  courts!: number;

  @Column('smallint', { array: true })
  courtNumbers!: number[];

  @Column('integer', { nullable: true })
  priceFils!: number | null;

  @InstantColumn({ nullable: true })
  suggestedStart!: Instant | null;

  @InstantColumn({ nullable: true })
  holdExpiresAt!: Instant | null;

  @Column('text')
  reason!: string;

  @InstantColumn()
  lastMessageAt!: Instant;

  @Column('bigint', { default: 0, select: false })
  lastMessageSequence!: string;

  @VirtualColumn('text', {
    query: (alias) => `SELECT name FROM clubs WHERE id = ${alias}."clubId"`,
  })
  clubName!: string;

  @VirtualColumn('text', {
    query: (alias) => `SELECT COALESCE(
      (SELECT name FROM groups WHERE id = ${alias}."groupId"),
      (SELECT "displayName" FROM users
        WHERE id = (SELECT "hostId" FROM sessions WHERE id = ${alias}."sessionId")))`,
  })
  partyName!: string;
}
