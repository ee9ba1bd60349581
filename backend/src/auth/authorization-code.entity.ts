import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('authorization_codes')
export class AuthorizationCodeEntity {
  /** The hash of the code. */
  @PrimaryColumn('text') id!: string;
  @Column('text') userId!: string;
  @Column('text') redirectUri!: string;
  @Column('text') codeChallenge!: string;
  @Column('bigint') expiresAt!: number;
}
