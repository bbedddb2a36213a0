import {
  DEFAULT_LEVEL,
  type Account,
  type AvatarId,
  type Instant,
  type Locale,
} from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '#platform/database/columns';

/** Anyone who can hold a place. Rows are never deleted, because ledgers and audit entries name them. */
@Entity('users')
@Check('level BETWEEN 1 AND 7')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { default: 'account' })
  kind!: Account['kind'];

  @Column('text', { nullable: true, unique: true })
  email!: string | null;

  @Column('text', { default: '' })
  displayName!: string;

  @Column('smallint', { default: DEFAULT_LEVEL })
  level!: number;

  @Column('text', { nullable: true })
  avatarId!: AvatarId | null;

  @Column('text', { nullable: true })
  photoUrl!: string | null;

  @Column('text', { default: 'player' })
  role!: Account['role'];

  @Column('smallint', { default: 1 })
  look!: Account['look'];

  @Column('text', { default: 'en' })
  locale!: Locale;

  @Column('text', { nullable: true })
  pushToken!: string | null;

  /** The account that took over this name-only player. Older audit entries still show this row. */
  @Index({ where: '"mergedIntoId" IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  mergedIntoId!: string | null;

  @InstantColumn()
  createdAt!: Instant;
}
