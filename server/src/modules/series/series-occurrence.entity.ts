import type { GstDate, OccurrencePlan } from '@arba/domain';
import { Column, Entity, ForeignKey, ManyToOne, PrimaryColumn } from 'typeorm';

import { SessionEntity } from '#modules/sessions/session.entity';

import { SeriesEntity } from './series.entity';

/** The primary key allows one session a day. The row stays when that session is moved or skipped. */
@Entity('series_occurrences')
export class SeriesOccurrenceEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SeriesEntity)
  seriesId!: string;

  @PrimaryColumn('date')
  date!: GstDate;

  @Column('uuid', { unique: true })
  sessionId!: string;

  @ManyToOne(() => SessionEntity, { nullable: false })
  session!: SessionEntity;

  /** What the series last gave the session, which shows what was edited on the session alone. */
  @Column('jsonb')
  plan!: OccurrencePlan;
}
