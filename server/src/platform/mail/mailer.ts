import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Settings } from '#platform/settings';
import { renderMailHtml, renderMailText, type MailContent } from './mail-layout';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** An SMTP server's reply often quotes the recipient, so its text is kept out of logs and jobs. */
function rethrowWithoutReply({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
}

@Injectable()
export class Mailer {
  private readonly transport: Transporter;

  constructor(private readonly settings: Settings) {
    this.transport = createTransport({
      url: settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(recipient: string, content: MailContent): Promise<void> {
    await this.transport
      .sendMail({
        from: this.settings.mailFrom,
        to: recipient,
        subject: content.subject,
        text: renderMailText(content),
        html: renderMailHtml(content),
      })
      .catch(rethrowWithoutReply);
  }
}
