import { formatMessageParams, type Locale, type MessageParams } from '@arba/domain';
import { I18n } from 'i18n-js';

const en = {
  calendarName: 'Arba padel',
  groupSession: 'Padel: %{groupName}',
  friendGame: 'Padel with friends',
  standby: '%{title} (standby)',
  cancelled: '%{title} (cancelled)',
  courts: 'Courts: %{numbers}',
};

const ar: typeof en = {
  calendarName: 'بادل أربعة',
  groupSession: 'بادل: %{groupName}',
  friendGame: 'بادل مع الأصدقاء',
  standby: '%{title} (قائمة الانتظار)',
  cancelled: '%{title} (ملغاة)',
  courts: 'الملاعب: %{numbers}',
};

const i18n = new I18n({ en, ar });

export function translateCalendar(
  key: keyof typeof en,
  locale: Locale,
  params: MessageParams = {},
): string {
  return i18n.t(key, { ...formatMessageParams(params, locale), locale });
}
