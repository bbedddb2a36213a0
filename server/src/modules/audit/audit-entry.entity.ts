import type { AuditAction, Instant } from '@arba/domain';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';

/** Append-only, by a database trigger. It stores ids and never names. */
@Entity('audit_entries')
@Index(['groupId', 'sequence'])
@Index(['sessionId', 'sequence'])
export class AuditEntryEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid', { nullable: true })
  groupId!: string | null;

  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  /** Null when the clock acted. */
  @Column('uuid', { nullable: true })
  actorId!: string | null;

  @Column('text')
  action!: AuditAction;

  /** The id of the changed record. */
  @Column('uuid')
  targetId!: string;

  /** The person whom the change concerns. */
  @Column('uuid', { nullable: true })
  subjectId!: string | null;

  @Column('jsonb', { nullable: true })
  before!: object | null;

  @Column('jsonb', { nullable: true })
  after!: object | null;

  @InstantColumn()
  at!: Instant;
}
