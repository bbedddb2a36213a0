import type { DeskReceipt } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';

@Entity('desk_receipts')
@Index(['userId', 'sessionId'], { where: '"pendingFils" > 0' })
@Check('"amountFils" > 0 AND "pendingFils" BETWEEN 0 AND "amountFils"')
export class DeskReceiptEntity implements DeskReceipt {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  playerId!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @Column('integer')
  amountFils!: number;

  @Column('integer')
  pendingFils!: number;
}
