import type { Locale } from '@arba/domain';
import Handlebars from 'handlebars';

interface MailLink {
  label: string;
  url: string;
}

export interface MailContent {
  locale: Locale;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown large, for a code to copy. */
  highlight?: string;
  link?: MailLink;
  footerLink?: MailLink;
}

const renderTemplate = Handlebars.compile<MailContent & { direction: string }>(`<!doctype html>
<html lang="{{locale}}" dir="{{direction}}">
<body style="margin:0;padding:24px;background:#f8f9fc;font-family:Rubik,Arial,sans-serif;color:#1a1a2e">
<div style="max-width:480px;margin:0 auto;border:1px solid #e2e4ed;border-radius:18px;overflow:hidden;background:#fff">
<div style="padding:16px 24px;background:#1a1a2e;color:#34d39e;font-size:20px;font-weight:700">Arba · أربعة</div>
<div style="padding:24px;font-size:15px;line-height:22px">
<h1 style="margin:0 0 12px;font-size:20px">{{heading}}</h1>
{{#if highlight}}<p style="font-size:30px;font-weight:700;letter-spacing:4px">{{highlight}}</p>{{/if}}
{{#each paragraphs}}<p style="white-space:pre-line">{{this}}</p>{{/each}}
{{#if link}}<a href="{{link.url}}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#0b7553;color:#fff;font-weight:700;text-decoration:none">{{link.label}}</a>{{/if}}
{{#if footerLink}}<p style="margin:24px 0 0;font-size:13px"><a href="{{footerLink.url}}" style="color:#5b6270">{{footerLink.label}}</a></p>{{/if}}
</div>
</div>
</body>
</html>`);

export function renderMailHtml(content: MailContent): string {
  return renderTemplate({ ...content, direction: content.locale === 'ar' ? 'rtl' : 'ltr' });
}

export function renderMailText({
  heading,
  highlight,
  paragraphs,
  link,
  footerLink,
}: MailContent): string {
  const linkLines = [link, footerLink].map((item) => item && `${item.label}: ${item.url}`);
  return [heading, highlight, ...paragraphs, ...linkLines].filter(Boolean).join('\n\n');
}
