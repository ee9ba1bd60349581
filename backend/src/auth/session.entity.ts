import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sessions')
export class SessionEntity {
  /** The hash of the token. The token itself is never stored. */
  @PrimaryColumn('text') id!: string;
  @Column('text') userId!: string;
  @Column('text', { nullable: true }) pushToken!: string | null;
  @Column('text', { nullable: true }) device!: string | null;
  @Column('bigint') createdAt!: number;
}
