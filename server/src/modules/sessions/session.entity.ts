import type { Instant, SessionState } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { RulesEntity } from '#modules/rules/rules.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('sessions')
@Index(['groupId', 'start'])
@Index(['clubId', 'start'])
@Index(['start'], { where: `state IN ('open', 'locked')` })
@Index(['nextTransitionAt'], { where: '"nextTransitionAt" IS NOT NULL' })
@Check('("groupId" IS NULL) <> ("hostId" IS NULL)')
@Check('cutoff <= start AND courts BETWEEN 1 AND 16 AND "durationMin" > 0 AND "courtCostFils" >= 0')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { nullable: true })
  groupId!: string | null;

  @ManyToOne(() => GroupEntity)
  group!: GroupEntity | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  hostId!: string | null;

  @Column('uuid')
  clubId!: string;

  @ManyToOne(() => ClubEntity, { nullable: false })
  club!: ClubEntity;

  @Column('uuid')
  rulesId!: string;

  @ManyToOne(() => RulesEntity, { nullable: false })
  rules!: RulesEntity;

  @InstantColumn()
  start!: Instant;

  @Column('smallint')
  durationMin!: number;

  @Column('smallint')
  courts!: number;

  @Column('smallint', { array: true, nullable: true })
  courtNumbers!: number[] | null;

  @InstantColumn()
  cutoff!: Instant;

  @InstantColumn({ nullable: true })
  opensAt!: Instant | null;

  @Column('integer')
  courtCostFils!: number;

  @Column('text')
  state!: SessionState['state'];

  @Column('boolean', { default: false })
  isRollCallDue!: boolean;

  /** When the sweep next has work to do on this session. */
  @InstantColumn({ nullable: true })
  nextTransitionAt!: Instant | null;
}
