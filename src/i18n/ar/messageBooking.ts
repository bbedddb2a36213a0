import type { messageBooking as source } from '@/i18n/en/messageBooking';
import type { Translation } from '@/i18n/types';

export const messageBooking: Translation<typeof source> = {
  sendStep: '1. اسأل النادي',
  recordStep: '2. سجّل رده',
  text: 'نص الحجز',
  share: 'مشاركة',
  copy: 'نسخ',
  call: 'الاتصال بالنادي',
  defaultTemplate:
    'مرحبًا {club}، نود الحجز يوم {date} من {start} إلى {end}. المطلوب: {courts}. شكرًا، {name}',
  editTemplate: 'تعديل القالب',
  editVenue: 'تعديل المكان',
  template: 'القالب',
  templateHint: 'تُملأ هذه لكل جلسة: %{placeholders}. اتركه فارغًا لاستخدام النص الأساسي.',
  courtNumbers: { one: 'رقم الملعب', two: 'رقما الملعبين', other: 'أرقام الملاعب (اختر %{count})' },
  higherNumbers: 'عرض أرقام أكبر',
  record: 'تسجيل الحجز',
};
