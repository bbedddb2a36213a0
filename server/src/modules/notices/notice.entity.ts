import type { Instant, MessageParams, NoticeKind } from '@arba/domain';
import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';

/** Stores ids; the names of its session, group and actor are joined in when it is read. */
@Entity('notices')
@Index(['userId', 'sequence'])
@Index(['userId', 'sequence'], { where: '"readAt" IS NULL' })
@Index(['sessionId', 'kind'])
@Index(['actorId'], { where: '"actorId" IS NOT NULL' })
export class NoticeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;

  @Column('text')
  kind!: NoticeKind;

  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  @ManyToOne(() => SessionEntity)
  session!: SessionEntity | null;

  @Column('uuid', { nullable: true })
  groupId!: string | null;

  @ManyToOne(() => GroupEntity)
  group!: GroupEntity | null;

  @Column('uuid', { nullable: true })
  actorId!: string | null;

  @ManyToOne(() => UserEntity)
  actor!: UserEntity | null;

  @Column('jsonb')
  params!: MessageParams;

  @InstantColumn()
  createdAt!: Instant;

  @InstantColumn({ nullable: true })
  readAt!: Instant | null;
}
