import { I18n } from 'i18n-js';
import { buildPath } from '../api/buildPath';
import { formatMessageParams } from '../api/messageParams';
import type { Locale } from '../common';
import { notices } from '../registry/notices';
import type { NoticeDefinition } from './definitions';
import type { Notice, NoticeKind } from './schemas';

const i18n = new I18n();

export function getNoticeDefinition(kind: NoticeKind): NoticeDefinition {
  return notices[kind];
}

/** Words a notice for the Inbox, a device notification or an e-mail. */
export function describeNotice(
  notice: Pick<Notice, 'kind' | 'params'>,
  locale: Locale,
): { title: string; body: string; path: string } {
  const { text, path } = getNoticeDefinition(notice.kind);
  const params = formatMessageParams(notice.params, locale);
  return {
    title: i18n.interpolate(i18n, text[locale].title, params),
    body: i18n.interpolate(i18n, text[locale].body, params),
    path: buildPath(path, notice.params),
  };
}
