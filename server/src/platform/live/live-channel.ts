import type { LiveChange } from '@arba/domain';
import pg from 'pg';
import type { EntityManager } from 'typeorm';
import { markPrepared } from '#platform/database/prepared-statements';
import type { Logger } from '#platform/logger';

const CHANNEL = 'arba_live';
const CONNECT_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;
/** A NOTIFY payload holds under 8,000 bytes, which fits two lists of this many uuids. */
const MAX_IDS_PER_LIST = 100;

const NOTIFY_SQL = markPrepared('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload');

export type LiveMessage =
  | { type: 'change'; roomIds: string[]; roomBatchCount: number; change: LiveChange }
  | { type: 'reconnect'; userId: string };

function splitIds(ids: string[]): string[][] {
  if (ids.length <= MAX_IDS_PER_LIST) return [ids];
  return [ids.slice(0, MAX_IDS_PER_LIST), ...splitIds(ids.slice(MAX_IDS_PER_LIST))];
}

/** Divides a change among as many messages as the payload limit requires. */
export function toChangeMessages(roomIds: string[], { topic, ids }: LiveChange): LiveMessage[] {
  const roomBatches = splitIds(roomIds);
  return roomBatches.flatMap((roomBatch) =>
    splitIds(ids).map((idBatch) => ({
      type: 'change',
      roomIds: roomBatch,
      roomBatchCount: roomBatches.length,
      change: { topic, ids: idBatch },
    })),
  );
}

/** PostgreSQL delivers `messages` to every listening process if, and only if, `db` commits. */
export async function sendLiveMessages(db: EntityManager, messages: LiveMessage[]): Promise<void> {
  await db.query(NOTIFY_SQL, [CHANNEL, messages.map((message) => JSON.stringify(message))]);
}

interface ListenerHandlers {
  onMessage: (message: LiveMessage) => void;
  /** Called after every connection. Messages sent while there was none are not replayed. */
  onListening: () => void;
}

/** Receives every process's live messages on one connection, which it replaces when it drops. */
export class LiveListener {
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly handlers: ListenerHandlers,
  ) {}

  async start(): Promise<void> {
    const logFailure = (error: unknown): void =>
      this.logger.warn({ err: error }, 'Live listener lost its connection');
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'arba',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', logFailure);
    client.on(
      'notification',
      ({ payload }) => payload && this.handlers.onMessage(JSON.parse(payload)),
    );
    client.once('end', () => {
      if (!this.isStopped) this.reconnectTimer = setTimeout(() => this.start(), RECONNECT_DELAY_MS);
    });

    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.handlers.onListening();
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }
}
