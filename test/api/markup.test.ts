import { parse as parseCsv } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { createPlayedSession } from '../support/ledgerFactories';
import { setUpServer } from './setUpServer';

/** Invisible. It is put inside a `%{` in a name, so that the translator does not read it. */
const WORD_JOINER = '\u2060';

const server = await setUpServer();

/** A group of an admin and one player, in which the group, its venue and both people are `name`. */
async function createGroupNamed(name: string) {
  const fixture = await createGroup(server, { name, playerCount: 1 });
  const { admin, players, club } = fixture;
  await admin.call('updateClub', { params: { id: club.id }, body: { name } });
  for (const user of [admin, ...players]) {
    await user.call('updateMe', { body: { displayName: name } });
  }
  return fixture;
}

describe('in mail', () => {
  async function receiveAnnouncement(name: string) {
    const { admin, group, players } = await createGroupNamed(name);
    await admin.call('createGroupAnnouncement', { params: { id: group.id }, body: { text: 'Hi' } });
    const findMail = () =>
      server.mailbox.messages.find((mail) => mail.recipient === players[0].email);
    await expect.poll(findMail).toBeDefined();
    return findMail();
  }

  it('HTML in a name is escaped', async () => {
    const { html } = await receiveAnnouncement('<script>alert(1)</script>');

    expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(html).not.toContain('<script');
  });

  it('a line break in a name starts no header', async () => {
    const { subject } = await receiveAnnouncement('Dawn\r\nBcc: copy@example.com');

    expect(subject).toContain('Dawn Bcc: copy@example.com');
  });

  it('placeholders in a name are not filled in', async () => {
    const name = '%{text} {{text}} {text} %{groupName} $& $$';

    const { subject } = await receiveAnnouncement(name);

    expect(subject.replaceAll(WORD_JOINER, '')).toContain(name);
  });
});

describe('in the ledger CSV', () => {
  it.each([
    ['=1+1', "'=1+1"],
    ['+971 Padel', "'+971 Padel"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Sam", =1+1', 'Sam", =1+1'],
  ])('the name %s is one text cell', async (name, expectedCell) => {
    const fixture = await createGroupNamed(name);
    await createPlayedSession(server, fixture, { minutesLate: [0] });

    const csv = await fixture.admin.call('exportLedger', { params: { id: fixture.group.id } });

    expect(parseCsv(csv, { bom: true, columns: true })).toMatchObject([
      { Club: expectedCell, Player: expectedCell },
    ]);
  });
});

describe('in the calendar', () => {
  it.each(['<b>A</b>; B, C\\n: "D"', 'Dawn\r\nEND:VEVENT\r\nBEGIN:VEVENT'])(
    'the name %j stays inside its properties',
    async (name) => {
      const fixture = await createGroupNamed(name);
      const { admin, group } = fixture;
      await createSession(server, fixture, { joiners: [admin] });
      await admin.call('createCalendarLink');
      const { url } = await admin.call('getCalendarLink');

      const calendar = ICAL.Component.fromString(await (await fetch(url)).text());

      const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
      expect(events.map(({ summary, location }) => ({ summary, location }))).toEqual([
        { summary: expect.stringContaining(group.name), location: group.name },
      ]);
    },
  );
});
