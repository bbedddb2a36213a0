import type { Instant } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '#platform/database/columns';

@Entity('auth_tokens')
export class AuthTokenEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey('users')
  userId!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Index()
  @InstantColumn()
  expiresAt!: Instant;
}
