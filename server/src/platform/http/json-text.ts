import { sumBy, type Page } from '@arba/domain';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** A response body that PostgreSQL has serialised. It is stored and sent without being parsed. */
export class JsonText<Value> {
  constructor(private readonly parts: string[]) {}

  get text(): string {
    return this.parts.join('');
  }

  parse(): Value {
    return JSON.parse(this.text);
  }

  /** Encodes in one pass. `Buffer.from(this.text)` would first copy the text and count its bytes. */
  toBuffer(): Buffer {
    const codeUnitCount = sumBy(this.parts, (part) => part.length);
    const buffer = Buffer.allocUnsafe(codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT);
    let byteCount = 0;
    for (const part of this.parts) byteCount += buffer.write(part, byteCount);
    return buffer.subarray(0, byteCount);
  }
}

export function serializeBody(body: object): string {
  return body instanceof JsonText ? body.text : JSON.stringify(body);
}

export function joinJsonPage<Item>(page: Page<{ json: string }>): JsonText<Page<Item>> {
  const items = page.items.flatMap(({ json }, index) => (index === 0 ? [json] : [',', json]));
  return new JsonText([
    '{"items":[',
    ...items,
    `],"nextCursor":${JSON.stringify(page.nextCursor)}}`,
  ]);
}
