import { text as readText } from 'node:stream/consumers';
import type { FindAccount, default as Provider } from 'oidc-provider';

export const LOGIN_PATH = '/login';

/** An account's id is its address, with this prefix when the address is not verified. */
const UNVERIFIED_PREFIX = 'unverified:';

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local ID</title>
<style>
  body { max-width: 22rem; margin: 4rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui }
  form { display: grid; gap: 0.75rem }
  input[type='email'], button { padding: 0.75rem; font: inherit }
</style>
<h1>Local ID</h1>
<p>The identity provider for development. It signs in any address, without a password.</p>
<form method="post">
  <label for="email">E-mail</label>
  <input id="email" name="email" type="email" required autofocus>
  <label><input name="isVerified" type="checkbox" checked> The address is verified</label>
  <button>Sign in</button>
</form>
</html>`;

export const findAccount: FindAccount = (_, accountId) => ({
  accountId,
  claims: () => ({
    sub: accountId,
    email: accountId.replace(UNVERIFIED_PREFIX, ''),
    email_verified: !accountId.startsWith(UNVERIFIED_PREFIX),
  }),
});

/** Adds the page that signs a person in and grants the client's scopes in one step. */
export function serveLoginPage(provider: Provider): void {
  provider.use(async (context, next) => {
    if (context.path !== LOGIN_PATH) return next();
    if (context.method === 'GET') {
      context.body = LOGIN_PAGE;
      return;
    }

    const { req: request, res: response } = context;
    const form = new URLSearchParams(await readText(request));
    const accountId = `${form.has('isVerified') ? '' : UNVERIFIED_PREFIX}${form.get('email')}`;
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    context.redirect(await provider.interactionResult(request, response, result));
  });
}
