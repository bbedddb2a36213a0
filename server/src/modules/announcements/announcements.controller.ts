import type { Announcement, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route } from '#platform/http/route';
import {
  AnnouncementsService,
  type CreateAnnouncementContext,
  type ListAnnouncementsContext,
} from './announcements.service';

@Controller()
export class AnnouncementsController {
  constructor(private readonly announcements: AnnouncementsService) {}

  @Route('createGroupAnnouncement', allowGroup('admin'))
  createForGroup(@Context() context: CreateAnnouncementContext): Promise<Announcement> {
    return this.announcements.createAnnouncement(context, { groupId: context.params.id });
  }

  @Route('listGroupAnnouncements', allowGroup('admin', 'player'))
  listForGroup(@Context() context: ListAnnouncementsContext): Promise<Page<Announcement>> {
    return this.announcements.listAnnouncements(context, { groupId: context.params.id });
  }

  @Route('createSessionAnnouncement', allowSession('admin'))
  createForSession(@Context() context: CreateAnnouncementContext): Promise<Announcement> {
    return this.announcements.createAnnouncement(context, { sessionId: context.params.id });
  }

  @Route('listSessionAnnouncements', allowSession('admin', 'player', 'formerMember'))
  listForSession(@Context() context: ListAnnouncementsContext): Promise<Page<Announcement>> {
    return this.announcements.listAnnouncements(context, { sessionId: context.params.id });
  }
}
