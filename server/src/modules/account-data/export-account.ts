import { Readable } from 'node:stream';
import { ACCOUNT_EXPORT_FILE_NAME } from '@arba/domain';
import { StreamableFile } from '@nestjs/common';
import type { ObjectLiteral } from 'typeorm';
import { toAccount } from '#modules/users/user-views';
import { UserEntity } from '#modules/users/user.entity';
import { loadPage } from '#platform/database/pagination';
import type { CallerContext } from '#platform/http/route';
import { USER_REFERENCES, type UserReference } from './user-references';

const BATCH_SIZE = 500;

async function* readRows(
  { db, userId }: CallerContext,
  { entity, column, addDetails = (query) => query }: UserReference,
): AsyncGenerator<ObjectLiteral> {
  const repository = db.getRepository(entity);
  const sortKeys = repository.metadata.primaryColumns.map((key) => key.propertyName);
  let cursor: string | undefined;
  do {
    const query = addDetails(repository.createQueryBuilder('entry').where({ [column]: userId }));
    const page = await loadPage(query, { cursor, limit: BATCH_SIZE }, sortKeys);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Writes bytes, such as a photo's, as base64. */
function serializeRow(row: ObjectLiteral): string {
  const entries = Object.entries(row).map(([key, value]) => [
    key,
    value instanceof Buffer ? value.toString('base64') : value,
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** One JSON object, with a line for each row. */
async function* generateJson(context: CallerContext, user: UserEntity): AsyncGenerator<string> {
  const profile = { ...toAccount(user), createdAt: user.createdAt };
  yield `{\n  "exportedAt": "${context.now}",\n  "profile": ${JSON.stringify(profile)}`;
  for (const reference of USER_REFERENCES.filter(({ exportName }) => exportName)) {
    yield `,\n  "${reference.exportName}": [`;
    let separator = '';
    for await (const row of readRows(context, reference)) {
      yield `${separator}\n    ${serializeRow(row)}`;
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

export async function exportAccount(context: CallerContext): Promise<StreamableFile> {
  const user = await context.db.findOneByOrFail(UserEntity, { id: context.userId });
  return new StreamableFile(Readable.from(generateJson(context, user)), {
    type: 'application/json; charset=utf-8',
    disposition: `attachment; filename="${ACCOUNT_EXPORT_FILE_NAME}"`,
  });
}
