import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { AuthTokenEntity } from '#platform/auth/auth-token.entity';

/** The reminders that one signed-in phone has scheduled. Signing out deletes the row. */
@Entity('device_reminders')
export class DeviceRemindersEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => AuthTokenEntity, { onDelete: 'CASCADE' })
  tokenId!: string;

  @Column('text', { array: true })
  reminderIds!: string[];
}
