import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { UserEntity } from '#modules/users/user.entity';

/** A person's photo or a group's court map. A row never changes; a new image gets a new id. */
@Entity('images')
@Check('("userId" IS NULL) <> ("groupId" IS NULL)')
export class ImageEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  userId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GroupEntity)
  groupId!: string | null;

  @Column('bytea')
  content!: Buffer;
}
