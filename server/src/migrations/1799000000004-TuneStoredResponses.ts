import type { MigrationInterface, QueryRunner } from 'typeorm';

const FIND_LZ4_SQL = `
  SELECT FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY(enumvals)`;

/** Storage options that an entity cannot declare. */
export class TuneStoredResponses1799000000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // Each search reads the whole pending list, and one write merges it. The default is 4,096 kB.
    await queryRunner.query(
      'ALTER INDEX idempotency_keys_mentioned_ids SET (gin_pending_list_limit = 64)',
    );
    // A response is compressed while its command holds locks, and lz4 is faster than the default.
    const lz4Rows: unknown[] = await queryRunner.query(FIND_LZ4_SQL);
    if (lz4Rows.length > 0) {
      await queryRunner.query('ALTER TABLE idempotency_keys ALTER body SET COMPRESSION lz4');
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE idempotency_keys ALTER body SET COMPRESSION default');
    await queryRunner.query(
      'ALTER INDEX idempotency_keys_mentioned_ids RESET (gin_pending_list_limit)',
    );
  }
}
