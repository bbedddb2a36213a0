import type { AnyInput, EndpointName, HttpRoute } from '@arba/domain';
import { buildPath, errors, toFailure, toSuccess } from '@arba/domain/base';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ApiCallOptions, ApiFailure, ApiResponse } from '@/core/api';

interface HttpClient {
  /** Never rejects. `Name` is the endpoint that `route` belongs to. */
  send<Name extends EndpointName>(
    route: HttpRoute,
    input: AnyInput,
    options: ApiCallOptions,
  ): Promise<ApiResponse<Name>>;
}

const JSON_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;
const UNREACHABLE: ApiFailure = { status: 0, code: 'unreachable' };

function toRequestConfig(
  route: HttpRoute,
  input: AnyInput,
  options: ApiCallOptions,
): AxiosRequestConfig {
  const { method, path, consumes, produces } = route;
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

export function createHttpClient(baseUrl: string): HttpClient {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    async send(route, input, options) {
      const config = toRequestConfig(route, input, options);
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
