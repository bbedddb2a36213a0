import type { LateTier, Rules } from '@arba/domain';
import { Check, Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Never updated: an edit inserts a new row, so a session keeps the rules it was created with. */
@Entity('rules')
@Check('"maxPerCourt" BETWEEN 2 AND 6 AND "cutoffHours" >= 0 AND "noShowFeeFils" >= 0')
export class RulesEntity implements Rules {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('smallint')
  maxPerCourt!: number;

  @Column('smallint')
  cutoffHours!: number;

  @Column('jsonb')
  lateTiers!: LateTier[];

  @Column('integer')
  noShowFeeFils!: number;

  @Column('boolean')
  offerWaivesFee!: boolean;

  @Column('boolean')
  allowGuests!: boolean;
}
