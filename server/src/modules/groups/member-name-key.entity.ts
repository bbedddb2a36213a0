import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MembershipEntity } from './membership.entity';

/** The index that narrows a group's members to those whom a pasted name may mean. */
@Entity('member_name_keys')
@ForeignKey(() => MembershipEntity, ['groupId', 'userId'], ['groupId', 'userId'], {
  onDelete: 'CASCADE',
})
export class MemberNameKeyEntity {
  @PrimaryColumn('uuid')
  groupId!: string;

  /** From `getNameIndexKeys`. In this collation, the keys with one prefix are one range. */
  @PrimaryColumn('text', { collation: 'C' })
  key!: string;

  @Index()
  @PrimaryColumn('uuid')
  userId!: string;

  /** The member's `KNOWN_NAMES_SQL`. */
  @Column('jsonb')
  names!: string[];
}
