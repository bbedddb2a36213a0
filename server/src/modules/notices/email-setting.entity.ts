import type { EmailCategory } from '@arba/domain';
import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';

/** A user's choice for one category of e-mail. Without a row, the category is enabled. */
@Entity('email_settings')
export class EmailSettingEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => UserEntity, { nullable: false })
  user!: UserEntity;

  @PrimaryColumn('text')
  category!: EmailCategory;

  @Column('boolean')
  isEnabled!: boolean;
}
