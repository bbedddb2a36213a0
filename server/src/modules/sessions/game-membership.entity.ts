import type { GroupRole } from '@arba/domain';
import { Column, Entity, ForeignKey, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { SessionEntity } from './session.entity';

/** A friend game's counterpart of a group membership: the host is `admin`, invitees are `player`. */
@Entity('game_memberships')
export class GameMembershipEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SessionEntity)
  sessionId!: string;

  @Index()
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;

  @Column('text')
  role!: GroupRole;
}
