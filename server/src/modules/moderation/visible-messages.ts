import type { EntityManager } from 'typeorm';
import {
  CHAT_ROLES,
  REQUEST_ROLE_SQL,
  REQUEST_WITH_SESSION_SQL,
} from '#modules/bookings/request-access';

const FIND_MESSAGE_SQL = `
  SELECT message.text FROM ${REQUEST_WITH_SESSION_SQL}
  JOIN booking_messages AS message ON message."requestId" = request.id
  WHERE message."senderId" = $2 AND ($3::uuid IS NULL OR message.id = $3)
    AND ${REQUEST_ROLE_SQL} = ANY($4)
  LIMIT 1`;

/** A chat message by `senderId` that `viewerId` may read: the one with `messageId`, or else any. */
export async function findVisibleMessage(
  db: EntityManager,
  viewerId: string,
  senderId: string,
  messageId?: string,
): Promise<{ text: string } | undefined> {
  const [message] = await db.query(FIND_MESSAGE_SQL, [viewerId, senderId, messageId, CHAT_ROLES]);
  return message;
}
