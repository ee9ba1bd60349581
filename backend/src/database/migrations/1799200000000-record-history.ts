import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RecordHistory1799200000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE records ADD COLUMN history text NOT NULL DEFAULT '[]'`);
    await runner.query(`CREATE INDEX records_deleted ON records ("householdId", "updatedAt") WHERE state = 'deleted'`);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('This migration cannot be undone. Restore a backup instead.'));
  }
}
