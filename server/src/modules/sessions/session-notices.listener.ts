import { Injectable } from '@nestjs/common';
import { NoticesService } from '#modules/notices/notices.service';
import { mergeRecipients } from '#modules/notices/recipients';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { SessionCommandsService, type SessionChange } from './session-commands.service';
import { describeSessionEvent, type AddressedNotice } from './session-event-notices';

/** Joins the recipients of equal notices, so that adding a whole list takes one insert. */
function mergeEqualNotices(addressedNotices: AddressedNotice[]): AddressedNotice[] {
  const merged = new Map<string, AddressedNotice>();
  for (const { recipients, ...notice } of addressedNotices) {
    const key = JSON.stringify(notice);
    const earlier = merged.get(key)?.recipients ?? [];
    merged.set(key, { ...notice, recipients: mergeRecipients(earlier, recipients) });
  }
  return [...merged.values()];
}

/** Sends the notices for the events of each session change. */
@Injectable()
export class SessionNoticesListener {
  constructor(
    commands: SessionCommandsService,
    private readonly notices: NoticesService,
  ) {
    commands.addListener((work, change) => this.sendNotices(work, change));
  }

  private async sendNotices(work: UnitOfWork, { after, events }: SessionChange): Promise<void> {
    const addressedNotices: AddressedNotice[] = [];
    for (const event of events) {
      const addressed = await describeSessionEvent(work, after, event);
      if (addressed) addressedNotices.push(addressed);
    }
    for (const { recipients, ...notice } of mergeEqualNotices(addressedNotices)) {
      await this.notices.sendNotice(work, recipients, {
        ...notice,
        sessionId: after.id,
        groupId: after.groupId,
      });
    }
  }
}
