import type { CourtMatchup, DrawRound, DrawSwap } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';

@Entity('draws')
@Check('round IN (1, 2)')
export class DrawEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity, { onDelete: 'CASCADE' })
  sessionId!: string;

  @PrimaryColumn('smallint')
  round!: DrawRound;

  /** Random rather than a counter, so that a round that is discarded and drawn again reuses none. */
  @Column('uuid')
  version!: string;

  /** Numbered from 1. The club's numbers are applied on reading, as the booking can change. */
  @Column('jsonb')
  courts!: CourtMatchup[];

  @Column('uuid', { array: true })
  resting!: string[];

  /** The manual swaps since the round was drawn, oldest first. */
  @Column('jsonb')
  swaps!: DrawSwap[];
}
