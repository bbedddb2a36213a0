import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { TEST_LOGINS } from '../logins/accounts';
import { issueCredentials } from '../logins/issueCredentials';
import type { Mailbox } from '../mailbox/mailbox';
import { renderMailboxPage } from '../mailbox/mailboxPage';

/** Adds the mailbox page and the test logins, and sends app links on to Expo's server. */
export async function addDevRoutes(
  app: NestFastifyApplication,
  mailbox: Mailbox,
  expoPort: number,
): Promise<void> {
  app.enableCors({
    origin: new RegExp(`^http://(localhost|[\\d.]+):${expoPort}$`),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 3_600,
  });
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev/mail', (_, reply) =>
    reply.type('text/html').send(renderMailboxPage(mailbox.messages)),
  );

  fastify.post<{ Body?: { email?: string } }>('/dev/sign-in', async ({ body }, reply) => {
    const login = TEST_LOGINS.find(({ email }) => email === body?.email);
    return login ? issueCredentials(app, login.email) : reply.callNotFound();
  });

  fastify.get('/*', ({ url, hostname }, reply) =>
    url.startsWith('/api/')
      ? reply.callNotFound()
      : reply.redirect(`http://${hostname}:${expoPort}${url}`),
  );
}
