import type { MigrationInterface, QueryRunner } from 'typeorm';

export class FoldMemberNames1799000000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
        SELECT lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f\u064b-\u065f]', '', 'g'))
      $$`);
    await queryRunner.query(`
      CREATE FUNCTION fold_new_member_name() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        SELECT fold_name("displayName") INTO NEW."foldedName" FROM users WHERE id = NEW."userId";
        RETURN NEW;
      END $$`);
    await queryRunner.query(`
      CREATE TRIGGER memberships_fold_name BEFORE INSERT OR UPDATE OF "userId" ON memberships
      FOR EACH ROW EXECUTE FUNCTION fold_new_member_name()`);
    await queryRunner.query(`
      CREATE FUNCTION fold_changed_member_name() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE memberships SET "foldedName" = fold_name(NEW."displayName") WHERE "userId" = NEW.id;
        RETURN NULL;
      END $$`);
    await queryRunner.query(`
      CREATE TRIGGER users_fold_name AFTER UPDATE OF "displayName" ON users
      FOR EACH ROW EXECUTE FUNCTION fold_changed_member_name()`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP FUNCTION fold_changed_member_name, fold_new_member_name, fold_name CASCADE',
    );
  }
}
