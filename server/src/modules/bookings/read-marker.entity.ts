import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { CourtRequestEntity } from './court-request.entity';

/** How far one person has read in one booking's chat. */
@Entity('booking_read_markers')
@Index(['userId', 'messageSequence'])
export class ReadMarkerEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => CourtRequestEntity)
  requestId!: string;

  @Column('bigint')
  messageSequence!: string;
}
