import Handlebars from 'handlebars';
import type { ReceivedMail } from './mailbox';

const VISIBLE_MESSAGE_COUNT = 30;

const renderTemplate = Handlebars.compile<{ messages: ReceivedMail[] }>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Arba mailbox</title>
<body style="max-width:720px;margin:24px auto;padding:0 16px;font-family:sans-serif">
<h1>Mailbox</h1>
<p>Mail sent since the server started, newest first. Reload for more.</p>
{{#each messages}}
<details style="padding:12px 0;border-top:1px solid lightgray" {{#if @first}}open{{/if}}>
<summary><b>{{subject}}</b> to {{recipient}}</summary>
<iframe title="{{subject}}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="&lt;base target=_blank&gt;{{html}}" style="width:100%;height:380px;border:0"></iframe>
</details>
{{else}}
<p>No mail yet.</p>
{{/each}}
</body>
</html>`);

export function renderMailboxPage(messages: ReceivedMail[]): string {
  return renderTemplate({ messages: messages.slice(-VISIBLE_MESSAGE_COUNT).reverse() });
}
