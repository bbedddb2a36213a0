import type { Notice } from '@arba/domain';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { NoticeEntity } from './notice.entity';

export function selectNotices(db: EntityManager): SelectQueryBuilder<NoticeEntity> {
  return db
    .createQueryBuilder(NoticeEntity, 'notice')
    .leftJoin('notice.session', 'session')
    .leftJoin('session.club', 'club')
    .leftJoin('notice.group', 'group')
    .leftJoin('notice.actor', 'actor')
    .addSelect([
      'session.id',
      'session.start',
      'club.name',
      'group.id',
      'group.name',
      'actor.displayName',
    ]);
}

export function toNotice(notice: NoticeEntity): Notice {
  const { id, kind, sessionId, groupId, session, group, actor, createdAt, readAt } = notice;
  const params = {
    ...(session && { sessionId: session.id, startAt: session.start, clubName: session.club.name }),
    ...(group && { groupId: group.id, groupName: group.name }),
    ...(actor && { actorName: actor.displayName }),
    ...notice.params,
  };
  return { id, kind, sessionId, groupId, params, createdAt, readAt };
}
