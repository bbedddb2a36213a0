import type { Locale, MessageParams } from '@arba/domain';
import { I18n } from 'i18n-js';

const en = {
  signInSubject: '%{code} is your Arba sign-in code',
  signInHeading: 'Your sign-in code',
  signInBody:
    'It works once, for %{minutes} minutes. If you did not ask for it, ignore this e-mail.',
  openApp: 'Open in Arba',
  chooseEmails: 'Choose which e-mails you get',
};

const ar: typeof en = {
  signInSubject: '%{code} هو رمز دخولك إلى أربعة',
  signInHeading: 'رمز الدخول',
  signInBody: 'يصلح لمرة واحدة ولمدة %{minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.',
  openApp: 'افتح في أربعة',
  chooseEmails: 'اختر الرسائل التي تصلك',
};

const i18n = new I18n({ en, ar });

export function translateMail(
  key: keyof typeof en,
  locale: Locale,
  params?: MessageParams,
): string {
  return i18n.t(key, { ...params, locale });
}
