import { sumBy, type LiveChange } from '@arba/domain';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Server, type Socket } from 'socket.io';
import { DataSource, type EntityManager } from 'typeorm';
import { TokenService } from '#platform/auth/token.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { LOGGER, type Logger } from '#platform/logger';
import { Settings } from '#platform/settings';
import { KeyedThrottle } from './keyed-throttle';
import { LiveListener, sendLiveMessages, toChangeMessages, type LiveMessage } from './live-channel';

/** A broadcast blocks the process for a socket write per client, and a rush repeats one change. */
export const MIN_THROTTLED_AUDIENCE_SIZE = 50;
export const REPEAT_INTERVAL_MS_PER_CLIENT = 0.5;

/** Finds the ids of the groups or clubs whose changes `userId` may receive. */
type RoomResolver = (db: EntityManager, userId: string) => Promise<string[]>;

/** Tells connected clients what changed. A room is named by the id of a user, a group or a club. */
@Injectable()
export class LiveUpdates implements OnModuleInit, BeforeApplicationShutdown {
  private readonly io = new Server({
    path: '/api/live',
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4_096,
    destroyUpgrade: false,
  });
  private readonly roomResolvers: RoomResolver[] = [];
  private readonly repeatThrottle = new KeyedThrottle();
  private readonly listener: LiveListener;

  constructor(
    settings: Settings,
    private readonly adapterHost: HttpAdapterHost,
    private readonly dataSource: DataSource,
    private readonly tokens: TokenService,
    @Inject(LOGGER) logger: Logger,
  ) {
    this.listener = new LiveListener(settings.databaseUrl, logger, {
      onMessage: (message) => this.deliverMessage(message),
      // Messages may have been missed. Each client reconnects by itself and reads everything again.
      onListening: () => this.io.disconnectSockets(true),
    });
  }

  addRoomResolver(resolver: RoomResolver): void {
    this.roomResolvers.push(resolver);
  }

  /** Sends `change` to `roomIds` once the transaction commits. */
  publish(work: UnitOfWork, roomIds: string[], change: LiveChange): void {
    // socket.io sends to every client when the room list is empty.
    if (roomIds.length === 0) return;
    work.beforeCommit(() => sendLiveMessages(work.db, toChangeMessages(roomIds, change)));
  }

  /** Call after a user's access changes: their clients connect again and get new rooms, or none. */
  reconnectUser(work: UnitOfWork, userId: string): void {
    work.beforeCommit(() => sendLiveMessages(work.db, [{ type: 'reconnect', userId }]));
  }

  async onModuleInit(): Promise<void> {
    await this.listener.start();
    this.io.on('connection', (socket) => {
      this.joinRooms(socket).catch((error: unknown) => {
        if (error instanceof ApiError) socket.emit('unauthenticated');
        socket.disconnect(true);
      });
    });
    this.io.attach(this.adapterHost.httpAdapter.getHttpServer());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.io.engine.close();
    await this.listener.stop();
  }

  private deliverMessage(message: LiveMessage): void {
    if (message.type === 'reconnect') return this.io.in(message.userId).disconnectSockets(true);
    const { roomIds, change } = message;
    // Clients spread their reads over a time that grows with this number.
    const audienceSize = sumBy(roomIds, (id) => this.io.sockets.adapter.rooms.get(id)?.size ?? 0);
    const emitChange = (): void => {
      this.io.to(roomIds).emit('change', change, audienceSize * message.roomBatchCount);
    };
    if (audienceSize < MIN_THROTTLED_AUDIENCE_SIZE) return emitChange();
    const intervalMs = audienceSize * REPEAT_INTERVAL_MS_PER_CLIENT;
    this.repeatThrottle.run(JSON.stringify(message), intervalMs, emitChange);
  }

  private async joinRooms(socket: Socket): Promise<void> {
    const { userId } = await this.tokens.authenticateToken(socket.handshake.auth.token);
    // The user's room comes first, so that reconnectUser reaches a socket that is still joining.
    await socket.join(userId);
    for (const resolveRooms of this.roomResolvers) {
      await socket.join(await resolveRooms(this.dataSource.manager, userId));
    }
    socket.emit('ready');
  }
}
