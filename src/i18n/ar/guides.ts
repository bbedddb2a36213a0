import type { guides as source } from '@/i18n/en/guides';
import type { Translation } from '@/i18n/types';

export const guides: Translation<typeof source> = {
  listTitle: 'أدلة الأندية',
  title: 'دليل النادي',
  emptyListTitle: 'لا أدلة بعد',
  emptyTitle: 'لا دليل لهذا النادي',
  emptyForAdmin: 'أرشد لاعبيك إلى المواقف والباب الصحيح ومكان الملاعب.',
  emptyForPlayer: 'يمكن لمشرفي المجموعة نشر موقع المدخل وملاحظات الوصول وخريطة الملاعب.',
  write: 'كتابة دليل',
  edit: 'تعديل الدليل',
  publish: 'نشر الدليل',
  published: 'نُشر الدليل',
  delete: 'حذف الدليل',
  deleteTitle: 'حذف هذا الدليل؟',
  deleteMessage: 'سيُحذف موقع المدخل والملاحظات وخريطة الملاعب عند جميع أعضاء المجموعة.',
  deleted: 'حُذف الدليل',
  entrance: 'المدخل',
  entrancePin: 'موقع المدخل',
  entrancePinHint:
    'الصق رابط خريطة أو إحداثيات لتقود الاتجاهات إليها. أي نص آخر، مثل رمز الباب، يظهر كما كُتب.',
  notes: 'ملاحظات الوصول',
  notesHint: 'المواقف، وطريق الدخول، وما يُقال في الاستقبال. لا يرى هذا الدليل إلا الأعضاء.',
  courtMap: {
    title: 'خريطة الملاعب',
    hint: 'مخطط أو صورة تُظهر أرقام الملاعب.',
    add: 'إضافة صورة',
    replace: 'استبدال',
    remove: 'إزالة',
    removeTitle: 'إزالة خريطة الملاعب؟',
    removeMessage: 'يبقى باقي الدليل كما هو.',
    published: 'نُشرت خريطة الملاعب',
    open: 'فتح خريطة الملاعب',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    failed: 'تعذّر تحميل خريطة الملاعب. تحقق من اتصالك.',
  },
};
