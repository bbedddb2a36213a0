import { describeNotice, type NoticeKind } from '@arba/domain';
import type { LiveConnection } from '@/core/connection';
import type { PushGateway, PushMessage } from '@/core/pushGateway';
import { createSerialQueue } from '@/core/serialQueue';
import type { Services } from '@/core/services';

const PUSHED_KINDS: NoticeKind[] = ['promoted', 'cancelled'];

interface LocalPushGateway extends PushGateway {
  /** Replaces the app's live connection, through which the gateway hears of new notices. */
  live: LiveConnection;
}

/** Stands in for a push provider while the app runs: it shows new notices as local notifications. */
export function createLocalPushGateway({
  api,
  live,
  storage,
  notifications,
}: Services): LocalPushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const runInOrder = createSerialQueue();

  async function pushNewNotices(token: string): Promise<void> {
    const [account, page] = await Promise.all([
      api.call('getMe', {}, { token }),
      api.call('listNotices', {}, { token }),
    ]);
    if (!account.ok || !page.ok) return;

    const storageKey = `arba-dev.seenNoticeIds.${account.value.id}`;
    const seenIds = (await storage.getItem(storageKey))?.split(',');
    await storage.setItem(storageKey, page.value.items.map(({ id }) => id).join(','));
    // A provider delivers nothing from before the device's first registration.
    if (!seenIds) return;

    const newNotices = page.value.items.filter(
      ({ id, kind }) => PUSHED_KINDS.includes(kind) && !seenIds.includes(id),
    );
    for (const notice of newNotices.reverse()) {
      const message = { id: notice.id, ...describeNotice(notice, account.value.locale) };
      await notifications?.showNow({ ...message, kind: 'notice' });
      handlers.forEach((handler) => handler(message));
    }
  }

  return {
    register: async () => null,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    live: {
      connect(token, appHandlers) {
        const checkNotices = (): void => void runInOrder(() => pushNewNotices(token));
        return live.connect(token, {
          ...appHandlers,
          onReady() {
            appHandlers.onReady();
            checkNotices();
          },
          onChange(change, audienceSize) {
            appHandlers.onChange(change, audienceSize);
            if (change.topic === 'notice') checkNotices();
          },
        });
      },
    },
  };
}
