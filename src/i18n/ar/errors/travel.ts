import type { travelErrors as source } from '@/i18n/en/errors/travel';
import type { Translation } from '@/i18n/types';

export const travelErrors: Translation<typeof source> = {
  map_point_invalid: 'الصق رابط خريطة، أو اكتب إحداثيات مثل \u206625.1412, 55.2263\u2069.',
  map_point_out_of_range: 'هذه النقطة خارج الخريطة. أقصى خط عرض 90 وأقصى خط طول 180.',
  map_link_short:
    'الرابط المختصر لا يحوي إحداثيات. افتحه، واضغط مطولًا على الموقع، ثم انسخ الأرقام.',
  map_link_without_point:
    'هذا الرابط لا يحوي إحداثيات. افتحه، واضغط مطولًا على الموقع، ثم انسخ الأرقام.',
};
