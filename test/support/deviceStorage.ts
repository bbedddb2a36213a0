/** A local storage item that the app reads as the state of its store `name`. */
export function toStorageItem(name: string, state: object) {
  return { name: `arba.${name}`, value: JSON.stringify({ state, version: 1 }) };
}
