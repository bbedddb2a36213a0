import type { CourtAllocation, Instant } from '@arba/domain';
import { Column, Entity, Exclusion, ForeignKey, PrimaryColumn } from 'typeorm';
import { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import { ClubEntity } from '#modules/clubs/club.entity';
import { InstantColumn } from '#platform/database/columns';

@Entity('court_allocations')
// The time precedes the court, so that one day of all courts is in few pages of the index.
@Exclusion(
  'court_allocations_do_not_overlap',
  'USING gist ("clubId" WITH =, tstzrange(start, "end") WITH &&, court WITH =)',
)
export class CourtAllocationEntity implements CourtAllocation {
  @PrimaryColumn('uuid')
  @ForeignKey(() => CourtRequestEntity)
  requestId!: string;

  @PrimaryColumn('smallint')
  court!: number;

  @Column('uuid')
  @ForeignKey(() => ClubEntity)
  clubId!: string;

  @InstantColumn()
  start!: Instant;

  @InstantColumn()
  end!: Instant;
}
