import { LIMITS, type Endpoint } from '@arba/domain';
import fc from 'fast-check';
import { listValues, replaceValue } from './valuePaths';

const SEED = 8;
const REJECTED_SAMPLE_SIZE = 6;

function encodeCursor(...keys: string[]) {
  return Buffer.from(keys.join('\n')).toString('base64url');
}

const WRONG_TYPES = [null, true, [], [null], [[1]], {}, { toString: 1 }];
const NUMBERS = [0, -1, 1.5, 16, 64, 10_000_000, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const TEXTS = [
  '',
  '\0',
  'a\0b \ud800 \u202e %_\\ \' " :id $1 %{count} {{name}} <b>',
  'constructor',
  '🎾'.repeat(LIMITS.nameLength / 2),
  'ﷺ'.repeat(LIMITS.textLength),
];
const IDS = ['00000000-0000-0000-0000-000000000000', '7C9E6679-7425-40DE-944B-E07FC1F90AE7'];
const TIMES = [
  ...['2000-01-01T00:00:00+14:00', '2099-12-31T23:59:59-12:00', '0000-01-01T00:00:00Z'],
  ...['2000-01-01T00:00:00Z', '2099-12-30T23:59:59Z', '2000-01-01', '2099-12-31', '2027-02-30'],
];
const CURSORS = [
  encodeCursor('9'.repeat(30)),
  encodeCursor('\0', 'x'),
  encodeCursor('infinity', IDS[0]),
  encodeCursor('x', 'NaN', 'x'),
];
const VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...IDS, ...TIMES];

/** Bodies that are not a JSON object of a permitted size, as `[media type, body]`. */
export const MALFORMED_BODIES = [
  ['application/json', '{"name":'],
  ['application/json', '"text"'],
  ['application/json', '{"__proto__":{"role":"admin"},"level":1e999}'],
  ['application/json', `{"rules":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
  ['application/json', JSON.stringify({ name: 'x'.repeat(LIMITS.jsonBodyBytes) })],
  ['application/octet-stream', '\x89PNG\r\n\x1a\n\0'],
  ['application/x-www-form-urlencoded', 'name=x'],
];

function toUrlText(value: unknown) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 200).toWellFormed();
}

/** The paths of the values in `input`, and of the optional fields that it leaves out. */
function listFieldPaths(endpoint: Endpoint, input: object) {
  const fields = ['params', 'query', 'body'].map((part) => {
    const declaredKeys = Object.keys(endpoint[part]?.shape ?? {});
    const absentFields = Object.fromEntries(declaredKeys.map((key) => [key, undefined]));
    const value = input[part] instanceof Uint8Array ? {} : { ...absentFields, ...input[part] };
    return listValues(value, [part]);
  });
  return fields.flat().map(({ path }) => path);
}

/**
 * Copies of the valid `input` with one field replaced. Every copy that the contract accepts is
 * listed, since it reaches the handler; of those that it rejects, a seeded sample.
 */
export function listMalformedInputs(endpoint: Endpoint, input: object) {
  const mutations = listFieldPaths(endpoint, input).flatMap((path) => {
    const [part] = path;
    return (path.includes('cursor') ? CURSORS : VALUES).map((value) => {
      const mutated = replaceValue(input, path, part === 'body' ? value : toUrlText(value));
      return {
        label: `${path.join('.')}=${JSON.stringify(value).slice(0, 40)}`,
        input: mutated,
        isAccepted: endpoint[part].safeParse(mutated[part]).success,
      };
    });
  });
  const rejected = mutations.filter(({ isAccepted }) => !isAccepted);
  const size = Math.min(REJECTED_SAMPLE_SIZE, rejected.length);
  const subset = fc.shuffledSubarray(rejected, { minLength: size, maxLength: size });
  const [rejectedSample] = fc.sample(subset, { seed: SEED, numRuns: 1 });
  return [...mutations.filter(({ isAccepted }) => isAccepted), ...rejectedSample];
}
