export type ValuePath = string[];

/** The path and value of everything inside `value`, at any depth. A file counts as one value. */
export function listValues(value: unknown, parentPath: ValuePath = []) {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, value: child }, ...listValues(child, path)];
  });
}

export function getValue(root: unknown, path: ValuePath) {
  return path.reduce((parent, key) => parent[key], root);
}

/** A copy of `root` that has `value` at `path`. */
export function replaceValue(root: unknown, [key, ...rest]: ValuePath, value: unknown) {
  if (key === undefined) return value;
  const child = replaceValue(root?.[key], rest, value);
  return Array.isArray(root) ? root.with(Number(key), child) : { ...root, [key]: child };
}
