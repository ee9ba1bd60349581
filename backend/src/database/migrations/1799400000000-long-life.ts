import type { MigrationInterface, QueryRunner } from 'typeorm';

// These have no foreign keys and are dropped first, since restoring an older PostgreSQL dump leaves them behind.
const TABLES = {
  feed_gaps: `"householdId" text NOT NULL, "after" bigint NOT NULL, until bigint NOT NULL, PRIMARY KEY ("householdId", "after")`,
  endings: `id text PRIMARY KEY`,
  unfinished_writes: `"householdId" text PRIMARY KEY, "userId" text NOT NULL, key text NOT NULL, write text NOT NULL`,
};

const STATEMENTS = [
  `ALTER TABLE installation ADD COLUMN age bigint NOT NULL DEFAULT 0`,
  `ALTER TABLE installation ADD COLUMN "agedAt" bigint NOT NULL DEFAULT 0`,
  `ALTER TABLE users ADD COLUMN "prunedUpTo" bigint NOT NULL DEFAULT 0`,

  `ALTER TABLE receipts ADD COLUMN "acknowledgedAtAge" bigint`,
  `CREATE INDEX receipts_to_prune ON receipts ("acknowledgedAtAge") WHERE "acknowledgedAtAge" IS NOT NULL`,

  `ALTER TABLE records ADD COLUMN "deletedAtAge" bigint`,
  `DROP INDEX records_to_purge`,
  `CREATE INDEX records_to_tidy ON records ("deletedAtAge") WHERE state <> 'live' AND "updatedAt" > 0`,

  `ALTER TABLE records ADD COLUMN "isCurrent" smallint NOT NULL DEFAULT 0`,
  `UPDATE records SET "isCurrent" = 1 WHERE state = 'live'
    AND (entity IN ('household', 'member', 'list', 'shoppingItem') OR entity = 'task' AND fields LIKE '%"status":"open"%')`,
  `CREATE INDEX records_current ON records ("householdId", "updatedAt") WHERE "isCurrent" = 1`,
];

export class LongLife1799400000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const [name, columns] of Object.entries(TABLES)) {
      await runner.query(`DROP TABLE IF EXISTS ${name}`);
      await runner.query(`CREATE TABLE ${name} (${columns})`);
    }
    for (const statement of STATEMENTS) await runner.query(statement);
    await runner.query(`UPDATE records SET "deletedAtAge" = "updatedAt" - ${Date.now()} WHERE state <> 'live'`);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('This migration cannot be undone. Restore a backup instead.'));
  }
}
