import { endpoints, type AnyInput } from '@arba/domain';
import type { Api } from '@/core/api';
import { createHttpClient } from './httpClient';

export function createHttpApi(baseUrl: string): Api {
  const client = createHttpClient(baseUrl);
  return {
    baseUrl,
    call: (name, input, options) => client.send(endpoints[name], input as AnyInput, options),
  };
}
