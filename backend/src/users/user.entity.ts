import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('text') id!: string;
  @Column('text') email!: string;
  @Column('text') passwordHash!: string;
  @Column('text') displayName!: string;
  @Column('text', { nullable: true }) householdId!: string | null;
  /** The household's cursor when they joined it. */
  @Column('bigint') joinedAt!: number;
  /** The last removal that has been pruned from their feed. */
  @Column('bigint', { default: 0 }) prunedUpTo!: number;
  @Column('bigint') createdAt!: number;
}
