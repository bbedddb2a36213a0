import {
  endpoints,
  type AnyInput,
  type Endpoint,
  type EndpointName,
  type LiveChange,
} from '@arba/domain';

const MIN_WINDOW_MS = 500;
/** However many clients are notified of a change, about 200 a second read it. */
const WINDOW_MS_PER_CLIENT = 5;

export type QueryMatcher = (name: EndpointName, input: AnyInput) => boolean;

interface RefetchScheduler {
  addChange(change: LiveChange, audienceSize: number): void;
  cancel(): void;
}

function isAffected(name: EndpointName, input: AnyInput, { topic, ids }: LiveChange): boolean {
  const endpoint: Endpoint | undefined = endpoints[name];
  if (!endpoint?.topics?.includes(topic)) return false;
  const resourceId = input.params?.id;
  return resourceId === undefined || ids.includes(String(resourceId));
}

/**
 * Collects live changes for a random part of a window that grows with their audience, so that
 * clients do not all read at once. Then it calls `refetch` once for all of them.
 */
export function createRefetchScheduler(refetch: (isStale: QueryMatcher) => void): RefetchScheduler {
  const changes: LiveChange[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAtMs = Infinity;

  function refetchChanged(): void {
    const batch = changes.splice(0);
    dueAtMs = Infinity;
    refetch((name, input) => batch.some((change) => isAffected(name, input, change)));
  }

  return {
    addChange(change, audienceSize) {
      changes.push(change);
      const windowMs = Math.max(MIN_WINDOW_MS, audienceSize * WINDOW_MS_PER_CLIENT);
      if (dueAtMs <= Date.now() + windowMs) return;

      const delayMs = Math.random() * windowMs;
      dueAtMs = Date.now() + delayMs;
      clearTimeout(timer);
      timer = setTimeout(refetchChanged, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
