import type { ClubGuideContent } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { SequenceColumn } from '#platform/database/columns';

@Entity('club_guides')
@Index(['groupId', 'sequence'])
export class ClubGuideEntity implements ClubGuideContent {
  @PrimaryColumn('uuid')
  @ForeignKey(() => GroupEntity)
  groupId!: string;

  @PrimaryColumn('uuid')
  clubId!: string;

  @ManyToOne(() => ClubEntity, { nullable: false })
  club!: ClubEntity;

  @SequenceColumn()
  sequence!: string;

  @Column('text')
  entrancePin!: string;

  @Column('text')
  notes!: string;

  @Column('text', { nullable: true })
  courtMapUrl!: string | null;
}
