import type { Instant } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';

/** Addressed either to a group or to one session's players. */
@Entity('announcements')
@Index(['groupId', 'sequence'])
@Index(['sessionId', 'sequence'])
@Check('("groupId" IS NULL) <> ("sessionId" IS NULL)')
export class AnnouncementEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => SessionEntity)
  sessionId!: string | null;

  @Index()
  @Column('uuid')
  authorId!: string;

  @ManyToOne(() => UserEntity, { nullable: false })
  author!: UserEntity;

  @Column('text')
  text!: string;

  @InstantColumn()
  createdAt!: Instant;
}
