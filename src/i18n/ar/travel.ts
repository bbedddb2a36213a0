import type { travel as source } from '@/i18n/en/travel';
import type { Translation } from '@/i18n/types';

export const travel: Translation<typeof source> = {
  mapPointHint: 'الصق رابطًا من خرائط Google أو Apple أو Waze، أو اكتب الإحداثيات.',
  mapPointFound: 'ستقود الاتجاهات إلى \u2066%{point}\u2069.',
  directions: 'الاتجاهات',
  noMapsApp: 'لم يُفتح أي تطبيق خرائط. ثبّت واحدًا وحاول مجددًا.',
  metres: '%{distance} م',
  kilometres: '%{distance} كم',
  outsideGeofence:
    'أنت على بُعد %{distance} من %{clubName}. سجّل حضورك عند وصولك، أو اطلب ذلك من الاستقبال أو من مشرف.',
};
