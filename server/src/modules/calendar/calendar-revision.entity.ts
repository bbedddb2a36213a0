import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { SessionEntity } from '#modules/sessions/session.entity';

/** The iCalendar SEQUENCE of a session's event. A session without a row is at 0. */
@Entity('calendar_revisions')
export class CalendarRevisionEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  @Column('integer')
  sequence!: number;
}
