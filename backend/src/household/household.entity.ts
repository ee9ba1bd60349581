import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The row that a household's writes lock. What members see of it is a synced record with the same id. */
@Entity('households')
export class HouseholdEntity {
  @PrimaryColumn('text') id!: string;
  @Column('text') inviteCode!: string;
  /** The last `updatedAt` given out. */
  @Column('bigint') cursor!: number;
}
