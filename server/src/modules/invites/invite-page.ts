import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { formatGstDayAndTime, type InvitePreview } from '@arba/domain';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import Handlebars from 'handlebars';
import { Transactions } from '#platform/database/transactions';
import { Settings } from '#platform/settings';
import { InvitePreviewsService } from './invite-previews.service';

// One preview is shown to a whole chat, so its sentence is in both languages.
const renderPreviewTags = Handlebars.compile<{ title: string; publicUrl: string }>(`
<meta property="og:site_name" content="Arba">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="Join us for padel · انضم إلينا للعب البادل">
<meta property="og:image" content="{{publicUrl}}/link-preview.png">
<meta name="robots" content="noindex">
`);

function getPreviewTitle(preview: InvitePreview): string {
  if (preview.type === 'group') return preview.groupName;
  if (preview.type === 'club') return preview.clubName;
  return `${preview.clubName} · ${formatGstDayAndTime(preview.start, 'en')}`;
}

/** Answers an invite link with the app's page, plus the tags from which chat apps draw a preview. */
export async function serveInvitePages(
  app: NestFastifyApplication,
  webDirectory: string,
): Promise<void> {
  const indexHtml = await readFile(join(webDirectory, 'index.html'), 'utf8');
  const { publicUrl } = app.get(Settings);
  const previews = app.get(InvitePreviewsService);
  const transactions = app.get(Transactions);

  app
    .getHttpAdapter()
    .getInstance()
    .get<{ Params: { code: string } }>('/join/:code', async ({ params, ip }, reply) => {
      // Whatever goes wrong, the page must load: the app itself explains an unusable invite.
      const title = await previews
        .getPreview(transactions.createAutocommitWork(null), params.code.toUpperCase(), ip)
        .then(getPreviewTitle, () => 'Arba');
      const html = indexHtml.replace(
        '</head>',
        (closingTag) => renderPreviewTags({ title, publicUrl }) + closingTag,
      );
      return reply.type('text/html; charset=utf-8').send(html);
    });
}
