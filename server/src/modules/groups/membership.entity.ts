import type { GroupRole, Instant } from '@arba/domain';
import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';
import { GroupEntity } from './group.entity';

@Entity('memberships')
@Index(['groupId', 'role', 'foldedName', 'userId'])
@Index(['groupId', 'foldedName', 'userId'])
export class MembershipEntity {
  @PrimaryColumn('uuid')
  groupId!: string;

  @Index()
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => GroupEntity, { nullable: false })
  group!: GroupEntity;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;

  @Column('text')
  role!: GroupRole;

  /** The member's folded name, which triggers keep current so that an index can order a page. */
  @Column({ type: 'text', default: '', select: false, insert: false, update: false })
  foldedName!: string;

  @InstantColumn()
  joinedAt!: Instant;
}
