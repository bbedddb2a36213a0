import { Readable } from 'node:stream';
import {
  FILS_PER_DIRHAM,
  getLedgerFileName,
  toGstDate,
  toGstTime,
  type LedgerCharge,
  type Person,
} from '@arba/domain';
import { StreamableFile } from '@nestjs/common';
import { create as createContentDisposition } from 'content-disposition';
import { stringify } from 'csv-stringify';
import type { EntityManager } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { UserEntity } from '#modules/users/user.entity';
import type { RequestContext } from '#platform/http/route';
import type { ChargeFilter } from './charge-filter';
import { LEDGER_CSV_STRINGS, type LedgerCsvStrings } from './ledger-csv-strings';
import { loadLedgerChargePage } from './ledger-views';

const BATCH_SIZE = 500;

type CsvRecord = Record<keyof LedgerCsvStrings['columns'], string | number>;

async function* readCharges(db: EntityManager, filter: ChargeFilter): AsyncGenerator<LedgerCharge> {
  let cursor: string | undefined;
  do {
    const page = await loadLedgerChargePage(db, filter, { cursor, limit: BATCH_SIZE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

function toCsvRecord(charge: LedgerCharge, strings: LedgerCsvStrings): CsvRecord {
  const { session } = charge;
  const getName = (person: Person): string => person.displayName || strings.unnamedPerson;
  return {
    date: toGstDate(session.start),
    time: toGstTime(session.start),
    club: session.clubName,
    player: getName(charge.player),
    billedTo: getName(charge.user),
    kind: strings.kinds[charge.kind],
    amount: charge.amountFils,
    paid: charge.paidFils,
    waived: charge.waivedFils,
    outstanding: charge.outstandingFils,
    status: strings.statuses[charge.status],
    owedTo: session.payee ? getName(session.payee) : strings.desk,
    reason: charge.entries.flatMap((entry) => entry.reason ?? []).join('\n'),
  };
}

export async function exportLedger(
  context: RequestContext<'exportLedger'>,
): Promise<StreamableFile> {
  const { db, userId, params, query } = context;
  const group = await db.findOneByOrFail(GroupEntity, { id: params.id });
  const { locale } = await db.findOneByOrFail(UserEntity, { id: userId });
  const strings = LEDGER_CSV_STRINGS[locale];
  const filter = { ledgerId: group.id, status: query.status, month: query.month };

  const stringifier = stringify({
    bom: true,
    header: true,
    columns: strings.columns,
    record_delimiter: 'windows',
    quoted_match: /\n/,
    escape_formulas: true,
    // Every number is an amount in fils. A negative one must stay a number, so it is not escaped.
    cast: {
      number: (fils) => ({ value: (fils / FILS_PER_DIRHAM).toFixed(2), escape_formulas: false }),
    },
  });
  const csv = Readable.from(readCharges(db, filter))
    .map((charge: LedgerCharge) => toCsvRecord(charge, strings))
    .compose(stringifier);
  return new StreamableFile(csv, {
    type: 'text/csv; charset=utf-8',
    disposition: createContentDisposition(getLedgerFileName(group.name, query.month)),
  });
}
