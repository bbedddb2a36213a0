import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { createGroup } from '../support/factories';
import { setUpServer } from './setUpServer';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await setUpServer({
  webDirectory: resolve('public'),
  variables: {
    APP_ID: 'com.example.arba',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_FINGERPRINTS: FINGERPRINT,
  },
});

async function fetchText(path) {
  return (await fetch(server.origin + path)).text();
}

it("puts the group's name, as text, in an invite's link preview", async () => {
  const { invite } = await createGroup(server, { name: '"><b>$& Dawn', playerCount: 0 });

  expect(await fetchText(`/join/${invite.code}`)).toContain(
    '<meta property="og:title" content="&quot;&gt;&lt;b&gt;$&amp; Dawn">',
  );
});

it("keeps the group's name out of a revoked invite's link preview", async () => {
  const { admin, invite } = await createGroup(server, { playerCount: 0 });
  await admin.call('revokeInvite', { params: { code: invite.code } });

  expect(await fetchText(`/join/${invite.code}`)).toContain(
    '<meta property="og:title" content="Arba">',
  );
});

it('names the iOS app in the association file', async () => {
  const { applinks } = JSON.parse(await fetchText('/.well-known/apple-app-site-association'));

  expect(applinks.details).toMatchObject([{ appIDs: ['ABCDE12345.com.example.arba'] }]);
});

it('names the Android app and its certificate in the asset links file', async () => {
  const statements = JSON.parse(await fetchText('/.well-known/assetlinks.json'));

  expect(statements).toMatchObject([
    { target: { package_name: 'com.example.arba', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
