/** The web app is served by the same process as the API. */
export function getApiBaseUrl(): string {
  return `${window.location.origin}/api`;
}
