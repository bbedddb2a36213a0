import type { Instant } from '@arba/domain';
import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn } from '#platform/database/columns';

/** The last reminder that a player got from the admins of one ledger. */
@Entity('payment_reminders')
export class PaymentReminderEntity {
  @PrimaryColumn('uuid')
  ledgerId!: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @InstantColumn()
  sentAt!: Instant;
}
