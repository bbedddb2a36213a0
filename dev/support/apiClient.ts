import { randomUUID } from 'node:crypto';
import {
  buildPath,
  endpoints,
  type AnyInput,
  type Endpoint,
  type EndpointName,
  type InputOf,
  type ResponseOf,
} from '@arba/domain';
import axios, { type AxiosResponse } from 'axios';

/** Calls the API over HTTP from Node, for the seed, the tests and the benchmarks. */
export interface ApiClient {
  /** Resolves to the response whatever its status. */
  request<Name extends EndpointName>(
    name: Name,
    input?: InputOf<Name>,
    idempotencyKey?: string,
  ): Promise<AxiosResponse>;
  /** Resolves to the response's body, and throws unless the status is 200. */
  call<Name extends EndpointName>(name: Name, input?: InputOf<Name>): Promise<ResponseOf<Name>>;
}

export function createApiClient(origin: string, token?: string): ApiClient {
  const http = axios.create({ baseURL: `${origin}/api`, validateStatus: null, proxy: false });

  const request: ApiClient['request'] = (name, input, idempotencyKey = randomUUID()) => {
    const { method, path, consumes, produces }: Endpoint = endpoints[name];
    const { params, query, body } = (input ?? {}) as AnyInput;
    return http.request({
      method,
      url: buildPath(path, params),
      params: query,
      data: body,
      responseType: produces ? 'arraybuffer' : 'json',
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
        'Content-Type': consumes ?? 'application/json',
      },
    });
  };

  return {
    request,
    async call(name, input) {
      const { status, data } = await request(name, input);
      if (status !== 200)
        throw new Error(`${name} responded with status ${status}: ${JSON.stringify(data)}`);
      return data;
    },
  };
}
