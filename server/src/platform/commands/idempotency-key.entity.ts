import type { Instant } from '@arba/domain';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '#platform/database/columns';

/** The first answer to a write, which every repeat of that write receives. */
@Entity('idempotency_keys')
export class IdempotencyKeyEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  key!: string;

  @Column('text')
  requestHash!: string;

  @Column('smallint')
  status!: number;

  @Column('json')
  body!: object;

  /** Every id in `body`, by which deleting an account finds the responses that name the person. */
  @Index('idempotency_keys_mentioned_ids', { type: 'gin' })
  @Column('uuid', { array: true, default: '{}', select: false })
  mentionedIds!: string[];

  @Index()
  @InstantColumn()
  createdAt!: Instant;
}
