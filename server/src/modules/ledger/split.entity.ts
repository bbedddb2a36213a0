import type { WorkingStep } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';

/** A session has a row once it is finished, or earlier if an admin recorded who paid. */
@Entity('splits')
@Index(['payeeId'], { where: '"payeeId" IS NOT NULL' })
export class SplitEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  /** The member who paid for the court; null when the club desk is owed. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  payeeId!: string | null;

  @Column('jsonb', { default: [] })
  working!: WorkingStep[];

  @Column('integer', { default: 0 })
  uncoveredFils!: number;
}
