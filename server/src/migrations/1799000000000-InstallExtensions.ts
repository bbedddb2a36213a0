import type { MigrationInterface, QueryRunner } from 'typeorm';

/** btree_gist lets one exclusion constraint compare a court by equality and a period by overlap. */
export class InstallExtensions1799000000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP EXTENSION btree_gist');
  }
}
