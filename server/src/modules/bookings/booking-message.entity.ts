import type { BookingEvent, Instant } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { InstantColumn, SequenceColumn } from '#platform/database/columns';
import { CourtRequestEntity } from './court-request.entity';

/** A person's message has a `senderId`; a system message has an `event` instead. */
@Entity('booking_messages')
@Index(['requestId', 'sequence'])
@Check('("senderId" IS NULL) <> (event IS NULL)')
export class BookingMessageEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid')
  @ForeignKey(() => CourtRequestEntity)
  requestId!: string;

  @Column('uuid', { nullable: true })
  clientId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  senderId!: string | null;

  @ManyToOne(() => UserEntity)
  sender!: UserEntity | null;

  @Column('boolean', { default: false })
  isFromClub!: boolean;

  @Column('text')
  text!: string;

  @Column('jsonb', { nullable: true })
  event!: BookingEvent | null;

  @InstantColumn()
  at!: Instant;
}
