import { Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { ClubEntity } from './club.entity';

@Entity('club_staff')
export class ClubStaffEntity {
  @PrimaryColumn('uuid')
  clubId!: string;

  @Index()
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => ClubEntity, { nullable: false })
  club!: ClubEntity;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;
}
