import {
  buildPath,
  endpoints,
  errors,
  toFailure,
  toSuccess,
  type AnyInput,
  type Endpoint,
} from '@arba/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Api, ApiCallOptions, ApiFailure } from '@/core/api';

const JSON_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;
const UNREACHABLE: ApiFailure = { status: 0, code: 'unreachable' };

function toRequestConfig(
  endpoint: Endpoint,
  input: AnyInput,
  options: ApiCallOptions,
): AxiosRequestConfig {
  const { method, path, consumes, produces } = endpoint;
  return {
    method,
    url: buildPath(path, input.params),
    params: input.query,
    data: method === 'GET' ? undefined : (input.body ?? {}),
    responseType: produces ? 'arraybuffer' : 'json',
    timeout: consumes || produces ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS,
    headers: {
      ...(options.token && { Authorization: `Bearer ${options.token}` }),
      ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
      ...(consumes && { 'Content-Type': consumes }),
    },
  };
}

function toApiFailure({ status, data, config }: AxiosResponse): ApiFailure {
  const body = config.responseType === 'json' ? data : JSON.parse(new TextDecoder().decode(data));
  // A newer server may send a code that this version of the app has no translation for.
  const code = body.code in errors ? body.code : 'invalid_request';
  return { status, code, params: body.params, fields: body.fields };
}

export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,
    async call(name, input, options) {
      const config = toRequestConfig(endpoints[name], input as AnyInput, options);
      const response = await client.request(config).catch(() => null);
      const serverTime: unknown = response?.headers['x-server-time'];
      // Without the header, a proxy or a Wi-Fi sign-in page responded instead of the server.
      if (!response || typeof serverTime !== 'string') return toFailure(UNREACHABLE);
      if (response.status >= 400) return { ...toFailure(toApiFailure(response)), serverTime };
      const value = config.responseType === 'json' ? response.data : new Uint8Array(response.data);
      return { ...toSuccess(value), serverTime };
    },
  };
}
