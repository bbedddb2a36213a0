import type { sessionErrors as source } from '@/i18n/en/errors/sessions';
import type { Translation } from '@/i18n/types';

export const sessionErrors: Translation<typeof source> = {
  cutoff_after_start: 'لا يمكن أن تنتهي مهلة الانسحاب بعد البدء.',
  end_in_past: 'هذه الجلسة تكون قد انتهت. اختر وقتًا لاحقًا.',
  check_in_time_invalid: 'اختر وقتًا مضى، ابتداءً من ساعة قبل البدء.',
  session_cancelled: 'أُلغيت هذه الجلسة.',
  session_finished: 'أُنهيت هذه الجلسة.',
  session_not_finished: 'لم تُنهَ هذه الجلسة بعد.',
  session_not_started: 'لم تبدأ هذه الجلسة بعد.',
  session_ended: 'انتهى وقت هذه الجلسة.',
  session_full: 'اكتمل العدد، فأصبحت في قائمة الانتظار.',
  signup_not_open: 'يُفتح التسجيل %{opensAt}.',
  standby_full: 'قائمة الانتظار ممتلئة، وحدّها %{limit}.',
  no_free_place: 'كل الأماكن محجوزة.',
  not_signed_up: 'لم يعد هذا اللاعب في القائمة.',
  still_signed_up: 'ما زلت أنت أو أحد ضيوفك في القائمة. انسحب أولًا.',
  not_confirmed: 'هذا يحتاج إلى مكان مؤكد.',
  already_checked_in: 'سجّلت حضورك وبدأ اللعب. اطلب من مشرف إزالتك.',
  cutoff_not_reached: 'يمكنك الانسحاب مباشرة قبل انتهاء المهلة.',
  offer_unavailable: 'لم يعد المكان معروضًا. ربما سبقك إليه غيرك.',
  offer_closed: 'أُخذ مكانك، أو بدأت الجلسة.',
  check_in_not_open: 'يُفتح تسجيل الحضور %{opensAt}.',
  check_in_closed: 'أُغلق تسجيل الحضور. اطلب من مشرف تسجيل حضورك.',
  guests_not_allowed: 'قواعد هذه الجلسة لا تسمح بالضيوف.',
};
