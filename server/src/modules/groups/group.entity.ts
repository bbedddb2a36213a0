import type { Instant } from '@arba/domain';
import { Column, Entity, ForeignKey, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { RulesEntity } from '#modules/rules/rules.entity';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('groups')
export class GroupEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  ownerId!: string;

  @Column('uuid')
  rulesId!: string;

  @ManyToOne(() => RulesEntity, { nullable: false })
  rules!: RulesEntity;

  /** Changed together with the memberships, under this row's lock. */
  @Column('integer', { default: 0 })
  memberCount!: number;

  @InstantColumn()
  createdAt!: Instant;
}
