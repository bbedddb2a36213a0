import type { GstTime, ReminderSettings } from '@arba/domain';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';

/** A user without a row has `DEFAULT_REMINDER_SETTINGS`. */
@Entity('reminder_settings')
export class ReminderSettingsEntity implements ReminderSettings {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @Column('smallint', { array: true })
  offsetHours!: ReminderSettings['offsetHours'];

  @Column('text', { nullable: true })
  alarmTime!: GstTime | null;
}
