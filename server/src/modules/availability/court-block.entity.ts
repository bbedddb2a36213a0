import type { CourtBlock, GstDate, Instant } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { InstantColumn } from '#platform/database/columns';
import { GroupNameColumn } from './group-name-column';

@Entity('court_blocks')
@Index(['clubId', 'expiresAt'])
@Check('start < "end" AND "recurringWeekday" BETWEEN 1 AND 7')
export class CourtBlockEntity implements CourtBlock {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ClubEntity)
  clubId!: string;

  @Column('smallint')
  court!: number;

  @Column('smallint', { array: true })
  extraCourts!: number[];

  @InstantColumn()
  start!: Instant;

  @InstantColumn()
  end!: Instant;

  @Column('smallint', { nullable: true })
  recurringWeekday!: number | null;

  @Column('text', { nullable: true })
  lastDate!: GstDate | null;

  @Column('text', { array: true })
  skippedDates!: GstDate[];

  /** The value of `getBlockExpiry`, stored so that queries skip past blocks. */
  @InstantColumn({ nullable: true, select: false })
  expiresAt!: Instant | null;

  @Column('text')
  label!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  @GroupNameColumn()
  groupName!: string | null;

  @Column('integer', { nullable: true })
  rateFils!: number | null;
}
