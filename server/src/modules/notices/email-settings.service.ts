import { EMAIL_CATEGORIES, type EmailSettings } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { EmailSettingEntity } from './email-setting.entity';

@Injectable()
export class EmailSettingsService {
  constructor(private readonly live: LiveUpdates) {}

  async getSettings(db: EntityManager, userId: string): Promise<EmailSettings> {
    const rows = await db.findBy(EmailSettingEntity, { userId, isEnabled: false });
    const disabledCategories = new Set(rows.map((row) => row.category));
    return Object.fromEntries(
      EMAIL_CATEGORIES.map((category) => [category, !disabledCategories.has(category)]),
    ) as EmailSettings;
  }

  async updateSettings(context: RequestContext<'updateEmailSettings'>): Promise<EmailSettings> {
    const { db, userId, body } = context;
    const rows = EMAIL_CATEGORIES.filter((category) => category in body).map((category) => ({
      userId,
      category,
      isEnabled: body[category],
    }));
    await db.upsert(EmailSettingEntity, rows, ['userId', 'category']);
    this.live.publish(context, [userId], { topic: 'account', ids: [] });
    return this.getSettings(db, userId);
  }
}
