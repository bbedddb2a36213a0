import type { AnyInput } from './endpointTypes';

/** Replaces each `:name` segment of `path` with the encoded value of `params[name]`. */
export function buildPath(path: string, params: AnyInput['params'] = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
