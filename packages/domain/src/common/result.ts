export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export function toSuccess<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function toFailure<const Failure>(error: Failure): { ok: false; error: Failure } {
  return { ok: false, error };
}
