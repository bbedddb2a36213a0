import { posix } from 'node:path';
import { EMPTY_GUIDE } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createCourtMapImage } from '../support/courtMapImage';
import { createGroup } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const image = await createCourtMapImage();
const GUIDE_TEXT = { entrancePin: '25.1415, 55.2270', notes: 'Park at the back.\nBlue <door>.' };

async function createGuideFixture() {
  const { admin, players, group, club } = await createGroup(server, { playerCount: 1 });
  return { admin, player: players[0], params: { id: group.id, clubId: club.id } };
}

async function publishGuide() {
  const fixture = await createGuideFixture();
  const { admin, params } = fixture;
  await admin.call('saveClubGuide', { params, body: GUIDE_TEXT });
  const { courtMapUrl } = await admin.call('saveCourtMap', { params, body: image });
  return { ...fixture, courtMapUrl };
}

async function getImageStatus(user, path) {
  return (await user.request('getImage', { params: { id: posix.basename(path) } })).status;
}

describe('publishing', () => {
  it('starts from an empty guide', async () => {
    const { admin, params } = await createGuideFixture();
    expect(await admin.call('getClubGuide', { params })).toMatchObject(EMPTY_GUIDE);
  });

  it('shows members the pin, the notes and the court map', async () => {
    const { player, params, courtMapUrl } = await publishGuide();
    const guide = await player.call('getClubGuide', { params });
    expect(guide).toMatchObject({ ...GUIDE_TEXT, courtMapUrl, club: { name: 'Al Quoz Courts' } });
    expect(await getImageStatus(player, courtMapUrl)).toBe(200);
  });

  it('keeps the text and the court map when they are saved at the same time', async () => {
    const { admin, params } = await createGuideFixture();
    const [{ courtMapUrl }] = await Promise.all([
      admin.call('saveCourtMap', { params, body: image }),
      admin.call('saveClubGuide', { params, body: GUIDE_TEXT }),
    ]);
    expect(await admin.call('getClubGuide', { params })).toMatchObject({
      ...GUIDE_TEXT,
      courtMapUrl,
    });
  });

  it('keeps a door code as typed', async () => {
    const { admin, params } = await createGuideFixture();
    const body = { entrancePin: 'Door code ٤٨٢١#', notes: '' };
    expect(await admin.call('saveClubGuide', { params, body })).toMatchObject(body);
  });

  it.each([
    ['entrancePin', 'map_link_short', 'https://maps.app.goo.gl/AbCdEf'],
    ['entrancePin', 'too_long', 'a.'.repeat(100_000)],
    ['notes', 'too_long', 'x'.repeat(2_001)],
  ])('refuses %s as %s', async (field, code, value) => {
    const { admin, params } = await createGuideFixture();
    const body = { ...GUIDE_TEXT, [field]: value };
    const { data } = await admin.request('saveClubGuide', { params, body });
    expect(data.fields).toMatchObject({ [field]: { code } });
  });

  it('refuses blank text without a court map, and keeps the earlier text', async () => {
    const { admin, params } = await createGuideFixture();
    await admin.call('saveClubGuide', { params, body: GUIDE_TEXT });
    const body = { entrancePin: ' ', notes: '' };
    expect((await admin.request('saveClubGuide', { params, body })).data.code).toBe('guide_empty');
    expect(await admin.call('getClubGuide', { params })).toMatchObject(GUIDE_TEXT);
  });

  it('lists guides in pages, in the order of their first publication', async () => {
    const { admin, player, params } = await publishGuide();
    const club = await admin.call('createClub', {
      body: { name: 'Marina', bookingMode: 'message' },
    });
    await admin.call('saveClubGuide', { params: { ...params, clubId: club.id }, body: GUIDE_TEXT });
    await admin.call('saveClubGuide', { params, body: GUIDE_TEXT });

    const first = await player.call('listClubGuides', { params, query: { limit: 1 } });
    const query = { limit: 1, cursor: first.nextCursor };
    const second = await player.call('listClubGuides', { params, query });

    expect(first.items).toMatchObject([{ clubId: params.clubId }]);
    expect(second).toMatchObject({ items: [{ clubId: club.id }], nextCursor: null });
  });
});

describe('deleting', () => {
  it.each([
    ['saveCourtMap', image],
    ['deleteCourtMap', undefined],
    ['deleteClubGuide', undefined],
  ])('%s deletes the previous image', async (name, body) => {
    const { admin, params, courtMapUrl } = await publishGuide();
    await admin.call(name, { params, body });
    expect(await getImageStatus(admin, courtMapUrl)).toBe(404);
  });

  it('the court map keeps the text', async () => {
    const { admin, params } = await publishGuide();
    const guide = await admin.call('deleteCourtMap', { params });
    expect(guide).toMatchObject({ ...GUIDE_TEXT, courtMapUrl: null });
  });

  it('a guide takes it off the list', async () => {
    const { admin, params } = await publishGuide();
    await admin.call('deleteClubGuide', { params });
    expect((await admin.call('listClubGuides', { params })).items).toEqual([]);
  });
});

describe('access', () => {
  it.each([
    ['saveClubGuide', GUIDE_TEXT],
    ['saveCourtMap', image],
    ['deleteCourtMap', undefined],
    ['deleteClubGuide', undefined],
  ])('answers a player 403 for %s', async (name, body) => {
    const { player, params } = await createGuideFixture();
    expect((await player.request(name, { params, body })).status).toBe(403);
  });

  it.each(['getClubGuide', 'listClubGuides'])('%s answers 404 to a non-member', async (name) => {
    const { params } = await publishGuide();
    const outsider = await server.createUser();
    expect((await outsider.request(name, { params })).status).toBe(404);
  });

  it('hides the court map from a non-member', async () => {
    const { courtMapUrl } = await publishGuide();
    const outsider = await server.createUser();
    expect(await getImageStatus(outsider, courtMapUrl)).toBe(404);
  });

  it("answers 404 for another group's venue", async () => {
    const { admin, params } = await createGuideFixture();
    const { clubId } = (await createGuideFixture()).params;
    const input = { params: { ...params, clubId }, body: GUIDE_TEXT };
    expect((await admin.request('saveClubGuide', input)).status).toBe(404);
  });
});
