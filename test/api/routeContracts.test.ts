import { randomUUID } from 'node:crypto';
import { LIMITS, buildPath, errors } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { MALFORMED_BODIES, listMalformedInputs } from '../support/routes/malformedInputs';
import { listValues } from '../support/routes/valuePaths';
import { setUpRoutes } from './setUpRoutes';

const { server, routes } = await setUpRoutes();

/** Leaves out the `id` of stored rules, whose schema also serves as input and so has none. */
function listPaths(response: unknown) {
  return listValues(response)
    .map(({ path }) => path.join('.'))
    .filter((path) => !path.endsWith('rules.id'));
}

/** Describes how a response breaks its endpoint's contract; undefined if it does not. */
function findViolation(endpoint, { status, data }) {
  if (status === 200) return endpoint.response.safeParse(data).error?.message;
  const { code } = Buffer.isBuffer(data) ? JSON.parse(data.toString()) : data;
  return status < 500 && errors[code]?.status === status ? undefined : `${status} ${code}`;
}

it('lists every route in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/openapi.json`)).json();

  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(operations.sort()).toEqual(
    routes
      .map(({ endpoint }) => `${endpoint.method} ${endpoint.path.replace(/:(\w+)/g, '{$1}')}`)
      .sort(),
  );
});

it('answers 404 for a path that is not valid percent-encoding', async () => {
  const response = await fetch(`${server.origin}/api/invites/%E0%A4%A`);

  expect(await response.json()).toMatchObject({ code: 'not_found' });
});

describe.each(routes)('$name', ({ name, endpoint, caller, createInput }) => {
  it('answers with the fields of its contract and no others', async () => {
    const response = await caller.call(name, await createInput());

    const declaredPaths = listPaths(endpoint.response.parse(response));
    expect(listPaths(response).filter((path) => !declaredPaths.includes(path))).toEqual([]);
  });

  if (endpoint.params || endpoint.query || endpoint.body) {
    it('keeps to its contract when a field is malformed or extreme', async () => {
      const violations = {};
      for (const { label, input } of listMalformedInputs(endpoint, await createInput())) {
        violations[label] = findViolation(endpoint, await caller.request(name, input));
      }

      expect(violations).toEqual({});
    });
  }

  if (endpoint.method !== 'GET') {
    it('keeps to its contract when the body is malformed', async () => {
      const url = `${server.origin}/api${buildPath(endpoint.path, (await createInput()).params)}`;
      const violations = {};
      for (const [mediaType, body] of MALFORMED_BODIES) {
        const headers = {
          authorization: `Bearer ${caller.token}`,
          'idempotency-key': randomUUID(),
          'content-type': mediaType,
        };
        const response = await fetch(url, { method: endpoint.method, headers, body });
        const data = await response.json();
        violations[body.slice(0, 20)] = findViolation(endpoint, { status: response.status, data });
      }

      expect(violations).toEqual({});
    });
  }

  if (endpoint.consumes) {
    it.each([
      ['a truncated image', (image) => image.subarray(0, image.length / 2), 400],
      ['an oversized image', () => Buffer.alloc(LIMITS.imageBytes + 1), 413],
    ])('refuses %s', async (_, createBody, expectedStatus) => {
      const input = await createInput();

      const { status } = await caller.request(name, { ...input, body: createBody(input.body) });

      expect(status).toBe(expectedStatus);
    });
  }
});
