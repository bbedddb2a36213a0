import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Where socket.io's PostgreSQL adapter keeps a message that is too large for NOTIFY. */
@Entity('socket_io_attachments')
export class LiveAttachmentEntity {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' })
  id!: string;

  @Column('timestamptz', { name: 'created_at', default: () => 'now()' })
  createdAt!: Date;

  @Column('bytea')
  payload!: Buffer;
}
