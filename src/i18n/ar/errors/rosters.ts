import type { rosterErrors as source } from '@/i18n/en/errors/rosters';
import type { Translation } from '@/i18n/types';

export const rosterErrors: Translation<typeof source> = {
  roster_too_long: 'الحد الأقصى للقائمة الملصقة %{limit} حرف. انسخ رسالة التسجيل وحدها.',
  roster_too_many: 'الحد الأقصى للقائمة الملصقة %{limit} اسم.',
  roster_duplicate: 'اللاعب نفسه مذكور في القائمة مرتين.',
  roster_changed: 'انضم أحدهم أو انسحب أثناء مراجعتك. لم يتغيّر شيء.',
};
