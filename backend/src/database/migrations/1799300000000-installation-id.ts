import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InstallationId1799300000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE installation ADD COLUMN id text NOT NULL DEFAULT ''`);
    // Not a random one: a database and its earlier backups are migrated apart, and must come out with the same id.
    await runner.query('UPDATE installation SET id = generation');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE installation DROP COLUMN id');
  }
}
