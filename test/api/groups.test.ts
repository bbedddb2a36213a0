import { RULES_TEMPLATES, getStandbyQueue } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { findAuditEntries } from '../support/auditEntries';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const { standard, strict } = RULES_TEMPLATES;

describe('groups', () => {
  it('takes omitted rules from the standard template', async () => {
    const { group } = await createGroup(server, { playerCount: 0, rules: { cutoffHours: 6 } });

    expect(group.rules).toMatchObject({ ...standard, cutoffHours: 6 });
  });

  it('audits a rename with both names', async () => {
    const { admin, group } = await createGroup(server, { playerCount: 0 });

    await admin.call('renameGroup', { params: { id: group.id }, body: { name: ' Night  Owls ' } });

    expect(await findAuditEntries(server, group.id, 'group.renamed')).toMatchObject([
      { before: { name: 'Dawn Patrol' }, after: { name: 'Night Owls' } },
    ]);
  });

  it('answers 403 to a player who changes the name or the rules', async () => {
    const { group, players } = await createGroup(server, { playerCount: 1 });
    const params = { id: group.id };

    const responses = await Promise.all([
      players[0].request('renameGroup', { params, body: { name: 'Mine' } }),
      players[0].request('updateGroupRules', { params, body: strict }),
      players[0].request('applyGroupRules', { params }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });
});

describe('rule changes', () => {
  /** Saves `body` as the rules of a group with one open session of four and one locked session. */
  async function changeRules(body = strict) {
    const fixture = await createGroup(server, { playerCount: 4 });
    const { admin, group, players } = fixture;
    const openSession = await createSession(server, fixture, { joiners: players });
    const lockedSession = await createSession(server, fixture, {
      cutoff: getInstantIn(server, -1),
    });
    const params = { id: group.id };
    return {
      group,
      response: await admin.call('updateGroupRules', { params, body }),
      applyRules: () => admin.call('applyGroupRules', { params }),
      loadOpenSession: () => admin.call('getSession', { params: { id: openSession.id } }),
      loadLockedSession: () => admin.call('getSession', { params: { id: lockedSession.id } }),
    };
  }

  it('audits the rules before and after', async () => {
    const { group } = await changeRules();

    expect(await findAuditEntries(server, group.id, 'group.rulesChanged')).toMatchObject([
      { before: standard, after: strict },
    ]);
  });

  it('audits nothing when the rules are unchanged', async () => {
    const { group } = await changeRules(standard);

    expect(await findAuditEntries(server, group.id, 'group.rulesChanged')).toEqual([]);
  });

  it('counts only the open session as outdated', async () => {
    expect((await changeRules()).response).toEqual({ outdatedSessionCount: 1 });
  });

  it('leaves an open session its rules until they are applied', async () => {
    const { loadOpenSession } = await changeRules();

    expect((await loadOpenSession()).rules).toMatchObject(standard);
  });

  it('applies the rules to an open session', async () => {
    const { applyRules, loadOpenSession } = await changeRules();

    await applyRules();

    expect((await loadOpenSession()).rules).toMatchObject(strict);
  });

  it('does not apply the rules to a locked session', async () => {
    const { applyRules, loadLockedSession } = await changeRules();

    await applyRules();

    expect((await loadLockedSession()).rules).toMatchObject(standard);
  });

  it('lets players drop free when the cut-off comes forward', async () => {
    const { applyRules, loadOpenSession } = await changeRules();

    await applyRules();

    expect((await loadOpenSession()).signups[0].mayDropFree).toBe(true);
  });

  it('moves the last to join to standby when courts hold fewer', async () => {
    const { applyRules, loadOpenSession } = await changeRules({ ...standard, maxPerCourt: 2 });

    await applyRules();

    const standbyQueue = getStandbyQueue(await loadOpenSession());
    expect(standbyQueue.map((signup) => signup.user.displayName)).toEqual(['Raj', 'Mei']);
  });
});
