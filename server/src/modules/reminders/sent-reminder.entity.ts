import type { Instant } from '@arba/domain';
import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

/** The primary key lets only one server process send each reminder. */
@Entity('sent_reminders')
export class SentReminderEntity {
  @PrimaryColumn('text')
  reminderId!: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @Index()
  @InstantColumn()
  expiresAt!: Instant;
}
