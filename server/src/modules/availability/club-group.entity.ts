import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';

/** A group that has asked a club for courts at least once. */
@Entity('club_groups')
export class ClubGroupEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ClubEntity)
  clubId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => GroupEntity)
  groupId!: string;
}
