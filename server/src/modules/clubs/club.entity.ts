import type { Club, WeeklyHours } from '@arba/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';

@Entity('clubs')
@Index(['bookingMode', 'name', 'id'])
@Check('courts BETWEEN 1 AND 64')
export class ClubEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  bookingMode!: Club['bookingMode'];

  @Column('double precision', { nullable: true })
  lat!: number | null;

  @Column('double precision', { nullable: true })
  lng!: number | null;

  @Column('smallint')
  courts!: number;

  @Column('text', { default: '' })
  phone!: string;

  @Index({ where: '"contactEmail" IS NOT NULL' })
  @Column('text', { nullable: true })
  contactEmail!: string | null;

  @Column('jsonb', { default: [] })
  openingHours!: WeeklyHours[];

  @Column('integer', { nullable: true })
  rateFils!: number | null;

  @Column('text', { default: '' })
  messageTemplate!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity)
  createdBy!: string;
}
