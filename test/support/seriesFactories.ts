import type { InputOf } from '@arba/domain';
import type { GroupFixture } from './factories';

type SeriesBody = InputOf<'createSeries'>['body'];

/** Thursdays at 19:00, with sign-up opening two days before at 12:00, unless told otherwise. */
export async function createSeries(
  { admin, group, club }: GroupFixture,
  overrides: Partial<SeriesBody> = {},
) {
  const body = {
    clubId: club.id,
    weekdays: [4],
    time: '19:00',
    durationMin: 90,
    courts: 1,
    courtCostFils: 30_000,
    opensDaysBefore: 2,
    opensTime: '12:00',
    ...overrides,
  };
  const series = await admin.call('createSeries', { params: { id: group.id }, body });
  const params = { id: series.id };
  return {
    series,
    params,
    sessionParams: series.occurrences.map(({ sessionId }) => ({ id: sessionId })),
    updateSeries: (changes: Partial<SeriesBody>) =>
      admin.call('updateSeries', { params, body: { ...body, ...changes } }),
  };
}
