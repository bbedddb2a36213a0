import type { Page } from '@arba/domain';

/** A response body that PostgreSQL has serialised. It is stored and sent without being parsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text);
  }
}

export function serializeBody(body: object): string {
  return body instanceof JsonText ? body.text : JSON.stringify(body);
}

export function joinJsonPage<Item>(page: Page<{ json: string }>): JsonText<Page<Item>> {
  const items = page.items.map((item) => item.json).join(',');
  return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
}
