import type { GroupRole, Instant } from '@arba/domain';
import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';
import { GroupEntity } from './group.entity';

@Entity('memberships')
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

  @InstantColumn()
  joinedAt!: Instant;
}
