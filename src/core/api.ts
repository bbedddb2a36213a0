import type {
  EndpointName,
  ErrorCode,
  InputOf,
  Instant,
  MessageParams,
  Refusal,
  ResponseOf,
  Result,
} from '@arba/domain';

export interface ApiFailure {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  code: ErrorCode | 'unreachable';
  params?: MessageParams;
  fields?: Record<string, Refusal>;
}

export type ApiResult<Name extends EndpointName> = Result<ResponseOf<Name>, ApiFailure>;

/** `serverTime` is the server's clock, if a response arrived. */
export type ApiResponse<Name extends EndpointName> = ApiResult<Name> & { serverTime?: Instant };

export interface ApiCallOptions {
  token: string | null;
  idempotencyKey?: string;
}

export interface Api {
  baseUrl: string;
  /** Never rejects. */
  call<Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    options: ApiCallOptions,
  ): Promise<ApiResponse<Name>>;
}

/** Whether the same request may succeed if it is sent again. */
export function isTransientFailure({ status }: ApiFailure): boolean {
  return status === 0 || status >= 500;
}
