import type { Instant } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('invites')
export class InviteEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  code!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => GroupEntity)
  groupId!: string;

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
