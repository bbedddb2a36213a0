import type { ObjectLiteral, ObjectType, SelectQueryBuilder } from 'typeorm';
import { AnnouncementEntity } from '#modules/announcements/announcement.entity';
import { AuditEntryEntity } from '#modules/audit/audit-entry.entity';
import { ExternalIdentityEntity } from '#modules/auth/external-identity.entity';
import { BookingMessageEntity } from '#modules/bookings/booking-message.entity';
import { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import { ReadMarkerEntity } from '#modules/bookings/read-marker.entity';
import { CalendarFeedEntity } from '#modules/calendar/calendar-feed.entity';
import { ClubStaffEntity } from '#modules/clubs/club-staff.entity';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { MemberNameKeyEntity } from '#modules/groups/member-name-key.entity';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { SessionOutcomeEntity } from '#modules/history/session-outcome.entity';
import { ImageEntity } from '#modules/images/image.entity';
import { InviteEntity } from '#modules/invites/invite.entity';
import { ChargeEntity } from '#modules/ledger/charge.entity';
import { DeskReceiptEntity } from '#modules/ledger/desk-receipt.entity';
import { PaymentReminderEntity } from '#modules/ledger/payment-reminder.entity';
import { SplitEntity } from '#modules/ledger/split.entity';
import { BlockedPersonEntity } from '#modules/moderation/blocked-person.entity';
import { EmailSettingEntity } from '#modules/notices/email-setting.entity';
import { NoticeEntity } from '#modules/notices/notice.entity';
import { ReminderSettingsEntity } from '#modules/reminders/reminder-settings.entity';
import { SentReminderEntity } from '#modules/reminders/sent-reminder.entity';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { UserEntity } from '#modules/users/user.entity';
import { AuthTokenEntity } from '#platform/auth/auth-token.entity';
import { IdempotencyKeyEntity } from '#platform/commands/idempotency-key.entity';

type RowQuery = SelectQueryBuilder<ObjectLiteral>;

/** A column that holds a user's id, and what export and account deletion do with its rows. */
export interface UserReference<Entity extends ObjectLiteral = ObjectLiteral> {
  entity: ObjectType<Entity>;
  column: keyof Entity & string;
  /** A row that is kept must hold no name, address or picture of the user. */
  onAccountDeletion: 'delete' | 'keep';
  /** The rows' key in the export. Without one they are bookkeeping, or other people's data. */
  exportName?: string;
  /** Joins what makes the exported rows, aliased `entry`, readable. */
  addDetails?: (query: RowQuery) => RowQuery;
}

function defineReference<Entity extends ObjectLiteral>(
  entity: ObjectType<Entity>,
  column: keyof Entity & string,
  onAccountDeletion: UserReference['onAccountDeletion'],
  exportName?: string,
  addDetails?: UserReference['addDetails'],
): UserReference {
  return { entity, column, onAccountDeletion, exportName, addDetails };
}

function addGroupName(query: RowQuery): RowQuery {
  return query.innerJoin('entry.group', 'group').addSelect('group.name');
}

function addSessionDetails(query: RowQuery): RowQuery {
  return query
    .innerJoin('entry.session', 'session')
    .innerJoin('session.club', 'club')
    .addSelect(['session.id', 'session.start', 'session.groupId', 'club.name']);
}

/** Every such column in the database; a test fails when one is missing. */
export const USER_REFERENCES: UserReference[] = [
  defineReference(MembershipEntity, 'userId', 'delete', 'groups', addGroupName),
  defineReference(GameMembershipEntity, 'userId', 'delete', 'friendGames'),
  defineReference(ClubStaffEntity, 'userId', 'delete', 'clubStaffRoles'),
  defineReference(BookingMessageEntity, 'senderId', 'delete', 'messages'),
  defineReference(AnnouncementEntity, 'authorId', 'delete', 'announcements'),
  defineReference(NoticeEntity, 'userId', 'delete', 'notices'),
  defineReference(EmailSettingEntity, 'userId', 'delete', 'emailSettings'),
  defineReference(ReminderSettingsEntity, 'userId', 'delete', 'reminderSettings'),
  defineReference(BlockedPersonEntity, 'blockerId', 'delete', 'blockedPeople'),
  defineReference(ExternalIdentityEntity, 'userId', 'delete', 'externalIdentities'),
  defineReference(ImageEntity, 'userId', 'delete', 'photos'),

  defineReference(AuthTokenEntity, 'userId', 'delete'),
  defineReference(BlockedPersonEntity, 'blockedId', 'delete'),
  defineReference(CalendarFeedEntity, 'userId', 'delete'),
  defineReference(IdempotencyKeyEntity, 'userId', 'delete'),
  defineReference(MemberNameKeyEntity, 'userId', 'delete'),
  defineReference(NoticeEntity, 'actorId', 'delete'),
  defineReference(PaymentReminderEntity, 'userId', 'delete'),
  defineReference(ReadMarkerEntity, 'userId', 'delete'),
  defineReference(SentReminderEntity, 'userId', 'delete'),

  defineReference(SignupEntity, 'userId', 'keep', 'places', addSessionDetails),
  defineReference(SignupEntity, 'sponsorId', 'keep', 'guestPlaces', addSessionDetails),
  defineReference(SessionOutcomeEntity, 'userId', 'keep', 'attendance'),
  defineReference(ChargeEntity, 'userId', 'keep', 'charges'),
  defineReference(DeskReceiptEntity, 'userId', 'keep', 'deskReceipts'),
  defineReference(ClubEntity, 'createdBy', 'keep', 'clubsAdded'),

  defineReference(AuditEntryEntity, 'actorId', 'keep'),
  defineReference(AuditEntryEntity, 'subjectId', 'keep'),
  defineReference(ChargeEntity, 'playerId', 'keep'),
  defineReference(CourtRequestEntity, 'requestedBy', 'keep'),
  defineReference(DeskReceiptEntity, 'playerId', 'keep'),
  defineReference(GroupEntity, 'ownerId', 'keep'),
  defineReference(InviteEntity, 'createdBy', 'keep'),
  defineReference(InviteEntity, 'playerId', 'keep'),
  defineReference(SessionEntity, 'hostId', 'keep'),
  defineReference(SplitEntity, 'payeeId', 'keep'),
  defineReference(UserEntity, 'mergedIntoId', 'keep'),
];
