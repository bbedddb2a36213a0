import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { UserEntity } from '#modules/users/user.entity';

@Entity('calendar_feeds')
export class CalendarFeedEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  /** The secret in the feed's address is derived from this id and `AUTH_SECRET`, and never stored. */
  @Column('uuid', { unique: true })
  feedId!: string;
}
