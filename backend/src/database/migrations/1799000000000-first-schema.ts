import { randomUUID } from 'node:crypto';
import type { MigrationInterface, QueryRunner } from 'typeorm';

// Plain SQL that SQLite and PostgreSQL read alike.
const STATEMENTS = [
  `CREATE TABLE installation (generation text NOT NULL)`,

  `CREATE TABLE households (id text PRIMARY KEY, "inviteCode" text NOT NULL UNIQUE, cursor bigint NOT NULL)`,

  `CREATE TABLE users (
    id text PRIMARY KEY, email text NOT NULL UNIQUE, "passwordHash" text NOT NULL, "displayName" text NOT NULL,
    "householdId" text REFERENCES households (id), "joinedAt" bigint NOT NULL, "createdAt" bigint NOT NULL)`,
  `CREATE INDEX users_by_household ON users ("householdId")`,

  `CREATE TABLE sessions (
    id text PRIMARY KEY, "userId" text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    "pushToken" text, device text, "createdAt" bigint NOT NULL)`,
  `CREATE INDEX sessions_by_user ON sessions ("userId")`,

  `CREATE TABLE authorization_codes (
    id text PRIMARY KEY, "userId" text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    "redirectUri" text NOT NULL, "codeChallenge" text NOT NULL, "expiresAt" bigint NOT NULL)`,

  `CREATE TABLE receipts (
    "userId" text NOT NULL REFERENCES users (id) ON DELETE CASCADE, key text NOT NULL, outcome text NOT NULL,
    PRIMARY KEY ("userId", key))`,

  `CREATE TABLE records (
    id text NOT NULL, "householdId" text NOT NULL REFERENCES households (id) ON DELETE CASCADE,
    entity text NOT NULL, "containerId" text, fields text NOT NULL, stamps text NOT NULL, state text NOT NULL,
    "privateTo" text, "updatedAt" bigint NOT NULL, "sharedAt" bigint,
    PRIMARY KEY (id, "householdId"))`,
  `CREATE INDEX records_by_container ON records ("containerId", "householdId") WHERE "containerId" IS NOT NULL`,
  // Partial, so that a planner with stale statistics cannot read a whole household through it to find one id.
  `CREATE INDEX records_shared_feed ON records ("householdId", "sharedAt") WHERE "sharedAt" IS NOT NULL`,
  `CREATE INDEX records_private_feed ON records ("privateTo", "householdId", "updatedAt") WHERE "privateTo" IS NOT NULL`,
  `CREATE INDEX records_to_purge ON records ("updatedAt") WHERE state IN ('deleted', 'cascaded')`,

  `CREATE TABLE venues (
    "venueId" text PRIMARY KEY, name text NOT NULL, address text NOT NULL,
    lat double precision NOT NULL, lon double precision NOT NULL, band integer NOT NULL)`,
  `CREATE INDEX venues_by_place ON venues (band, lon)`,
];

export class FirstSchema1799000000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const statement of STATEMENTS) await runner.query(statement);
    await runner.query(`INSERT INTO installation VALUES ('${randomUUID()}')`);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('The first schema cannot be undone. Restore a backup instead.'));
  }
}
