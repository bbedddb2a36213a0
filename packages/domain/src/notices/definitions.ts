import type { Locale } from '../common';

/** The kinds of e-mail that a user can switch off. */
export const EMAIL_CATEGORIES = [
  'promotion',
  'offer',
  'change',
  'cancellation',
  'money',
  'organising',
  'booking',
  'announcement',
  'reminder',
] as const;

export type EmailCategory = (typeof EMAIL_CATEGORIES)[number];

/**
 * How one kind of notice reads, in the Inbox and in e-mail. `text` and `path` can use the notice's
 * own params and, where it has a session, group or actor: `sessionId`, `startAt`, `clubName`,
 * `groupId`, `groupName` and `actorName`.
 */
export interface NoticeDefinition {
  /** The app route that the notice opens, with `:name` segments. */
  path: string;
  /** Set for an urgent notice, which is also e-mailed. */
  emailCategory?: EmailCategory;
  text: Record<Locale, { title: string; body: string }>;
}

export type NoticeMap = Record<string, NoticeDefinition>;
