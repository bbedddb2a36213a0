import type { GstDate, GstTime, Instant, SeriesPlan } from '@arba/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';

import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('series')
@Index(['groupId', 'createdAt', 'id'], { where: 'NOT "isEnded"' })
@Index(['plannedUntil'], { where: 'NOT "isEnded"' })
@Check(`cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'`)
export class SeriesEntity implements SeriesPlan {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => GroupEntity)
  groupId!: string;

  @Column('uuid')
  clubId!: string;

  @ManyToOne(() => ClubEntity, { nullable: false })
  club!: ClubEntity;

  @Column('smallint', { array: true })
  weekdays!: number[];

  @Column('text')
  time!: GstTime;

  @Column('smallint')
  durationMin!: number;

  @Column('smallint')
  courts!: number;

  @Column('integer')
  courtCostFils!: number;

  @Column('smallint')
  opensDaysBefore!: number;

  @Column('text')
  opensTime!: GstTime;

  @Column('date')
  firstDate!: GstDate;

  /** The last day for which occurrences have been created. */
  @Column('date')
  plannedUntil!: GstDate;

  @Column('boolean', { default: false })
  isEnded!: boolean;

  @InstantColumn()
  createdAt!: Instant;
}
