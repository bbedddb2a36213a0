import { z } from 'zod';
import { LIMITS } from '../common';
import { normalizeLine, normalizeText } from '../input/normalize';
import { reportAs } from './issues';

const DEFAULT_PAGE_SIZE = 30;
const SUPPORTED_YEAR = /^20\d\d-/;

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Accepts any UTC offset and outputs the canonical UTC form. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine((text) => SUPPORTED_YEAR.test(text), { ...reportAs('invalid_value'), abort: true });

export const gstDateSchema = z.iso
  .date()
  .refine((text) => SUPPORTED_YEAR.test(text), reportAs('invalid_value'));

export const gstTimeSchema = z.iso.time({ precision: -1 });

export const nameSchema = z.string().overwrite(normalizeLine).min(1).max(LIMITS.nameLength);

/** Notes and messages: several lines, possibly empty. */
export const textSchema = z.string().overwrite(normalizeText).max(LIMITS.textLength);

export const filsSchema = z.int().min(0).max(LIMITS.amountFils);

/** The body of an endpoint that sets `consumes`, or the response of one that sets `produces`. */
export const bytesSchema = z.custom<Uint8Array>((value) => value instanceof Uint8Array);

export const emptySchema = z.object({});

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
