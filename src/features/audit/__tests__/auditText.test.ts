import { AUDIT_ACTIONS, LOCALES, RULES_TEMPLATES } from '@arba/domain';
import { TRANSLATORS } from '@/i18n';
import { describeAuditEntry } from '../describeAuditEntry';
import { listAuditChanges } from '../listAuditChanges';

function createEntry(overrides) {
  const names = { lina: 'Lina', omar: 'Omar', deleted: '' };
  return { actorId: 'lina', subjectId: 'omar', before: null, after: null, names, ...overrides };
}

it.each(LOCALES)('describes every action in %s with no placeholder left', (locale) => {
  const sentences = AUDIT_ACTIONS.map((action) =>
    describeAuditEntry(TRANSLATORS[locale], createEntry({ action })),
  );

  expect(sentences.filter((sentence) => /\[missing|%\{/.test(sentence))).toEqual([]);
});

it.each([
  [null, 'Arba finished the session.'],
  ['deleted', 'Former player finished the session.'],
])('names the actor %s', (actorId, expected) => {
  const entry = createEntry({ action: 'session.finished', actorId });

  expect(describeAuditEntry(TRANSLATORS.en, entry)).toBe(expected);
});

it('lists only the rule that changed', () => {
  const before = RULES_TEMPLATES.standard;
  const entry = createEntry({ before, after: { ...before, noShowFeeFils: 7_500 } });

  expect(listAuditChanges(TRANSLATORS.en, entry)).toMatchObject([
    { before: expect.stringContaining('50.00'), after: expect.stringContaining('75.00') },
  ]);
});

it('describes a missing payee as the club desk', () => {
  const entry = createEntry({ before: { payeeId: null }, after: { payeeId: 'omar' } });

  expect(listAuditChanges(TRANSLATORS.en, entry)).toEqual([
    { label: 'Owed to', before: 'Club desk', after: 'Omar' },
  ]);
});
