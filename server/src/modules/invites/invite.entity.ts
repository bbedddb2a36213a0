import type { Instant } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';

@Entity('invites')
@Index(['groupId', 'sequence'], { where: 'NOT revoked AND "playerId" IS NULL' })
@Index(['sessionId', 'sequence'], { where: 'NOT revoked AND "playerId" IS NULL' })
@Index(['clubId', 'sequence'], { where: 'NOT revoked' })
@Index(['playerId', 'sequence'], { where: 'NOT revoked' })
@Check('num_nonnulls("groupId", "sessionId", "clubId") = 1')
export class InviteEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('text', { unique: true })
  code!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => SessionEntity)
  sessionId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ClubEntity)
  clubId!: string | null;

  /** The name-only player whose record this invite claims. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  playerId!: string | null;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  createdBy!: string;

  @InstantColumn()
  createdAt!: Instant;

  @Column('boolean', { default: false })
  revoked!: boolean;

  @InstantColumn({ nullable: true })
  expiresAt!: Instant | null;
}
