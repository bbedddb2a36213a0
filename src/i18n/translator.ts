import type { Locale, MessageParams } from '@arba/domain';
import { formatMessageParams } from '@arba/domain/base';
import { I18n } from 'i18n-js';
import { ar as getArabicPluralForm, en as getEnglishPluralForm } from 'make-plural';
import type { ApiFailure } from '@/core/api';
import * as ar from './ar';
import * as en from './en';
import type { KeyPath } from './types';

export type TranslationKey = KeyPath<typeof en>;

export interface Translator {
  locale: Locale;
  isRtl: boolean;
  /** `count` selects the plural form; see `formatMessageParams` for money and instants. */
  t: (key: TranslationKey, params?: MessageParams) => string;
  describeError: (error: Pick<ApiFailure, 'code' | 'params'>) => string;
}

const i18n = new I18n({ en: { ...en }, ar: { ...ar } });
i18n.pluralization.register('en', (_, count) => [getEnglishPluralForm(count), 'other']);
i18n.pluralization.register('ar', (_, count) => [getArabicPluralForm(count), 'other']);

const DIRECTION_MARKS: Record<Locale, string> = { en: '\u200e', ar: '\u200f' };

/** A browser takes a text's direction from its first letter, even from one in an isolated param. */
function addDirectionMark(text: string, locale: Locale): string {
  return text.startsWith('\u2068') ? DIRECTION_MARKS[locale] + text : text;
}

function createTranslator(locale: Locale): Translator {
  const t = (key: string, params: MessageParams = {}): string =>
    addDirectionMark(i18n.t(key, { ...formatMessageParams(params, locale), locale }), locale);
  return {
    locale,
    isRtl: locale === 'ar',
    t,
    describeError: ({ code, params }) => t(`errors.${code}`, params),
  };
}

export const TRANSLATORS: Record<Locale, Translator> = {
  en: createTranslator('en'),
  ar: createTranslator('ar'),
};
