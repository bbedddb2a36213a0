import type { CheckInMethod, Instant, OfferAudience, SignupState } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  Exclusion,
  Index,
  ManyToOne,
  ForeignKey,
  PrimaryColumn,
} from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';
import { SessionEntity } from './session.entity';

@Entity('signups')
@Index(['userId', 'checkInAt'])
@Index(['sponsorId'], { where: '"sponsorId" IS NOT NULL' })
@Check(`(position > 0) = (status IN ('confirmed', 'offered', 'standby'))`)
@Check(`("offerAudience" IS NOT NULL) = (status = 'offered')`)
@Exclusion(
  'signups_position_is_unique',
  `USING btree ("sessionId" WITH =, (status = 'standby') WITH =, position WITH =) WHERE (position > 0) DEFERRABLE INITIALLY DEFERRED`,
)
export class SignupEntity implements SignupState {
  @PrimaryColumn('uuid')
  sessionId!: string;

  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => SessionEntity, { nullable: false })
  session!: SessionEntity;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  sponsorId!: string | null;

  @Column('boolean', { default: false })
  needsRollCall!: boolean;

  @Column('text')
  status!: SignupState['status'];

  @Column('smallint')
  position!: number;

  @InstantColumn()
  joinedAt!: Instant;

  @Column('boolean', { default: false })
  mayDropFree!: boolean;

  @Column('text', { nullable: true })
  offerAudience!: OfferAudience | null;

  @InstantColumn({ nullable: true })
  offeredAt!: Instant | null;

  @InstantColumn({ nullable: true })
  dropTappedAt!: Instant | null;

  @Column('boolean', { default: false })
  isReplaced!: boolean;

  @InstantColumn({ nullable: true })
  checkInAt!: Instant | null;

  @InstantColumn({ nullable: true })
  checkInReceivedAt!: Instant | null;

  @Column('text', { nullable: true })
  checkInMethod!: CheckInMethod | null;

  @InstantColumn({ nullable: true })
  claimedCheckInAt!: Instant | null;

  @Column('boolean', { default: false })
  isRunningLate!: boolean;
}
