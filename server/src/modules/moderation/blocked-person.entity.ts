import type { Instant } from '@arba/domain';
import { Entity, ForeignKey, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('blocked_people')
@Index(['blockerId', 'createdAt', 'blockedId'])
export class BlockedPersonEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  blockerId!: string;

  @Index()
  @PrimaryColumn('uuid')
  blockedId!: string;

  @ManyToOne(() => UserEntity, { nullable: false })
  blocked!: UserEntity;

  @InstantColumn()
  createdAt!: Instant;
}
