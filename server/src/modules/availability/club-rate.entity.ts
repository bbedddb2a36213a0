import type { ClubRate, WeeklyHours } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { SequenceColumn } from '#platform/database/columns';
import { GroupNameColumn } from './group-name-column';

@Entity('club_rates')
@Index(['clubId', 'sequence'])
@Check('"rateFils" >= 0 AND ("groupId" IS NOT NULL OR hours IS NOT NULL)')
export class ClubRateEntity implements ClubRate {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @SequenceColumn()
  sequence!: string;

  @Column('uuid')
  @ForeignKey(() => ClubEntity)
  clubId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  @GroupNameColumn()
  groupName!: string | null;

  @Column('jsonb', { nullable: true })
  hours!: WeeklyHours | null;

  @Column('integer')
  rateFils!: number;
}
