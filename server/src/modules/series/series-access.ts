import { findGroupRole } from '#modules/groups/group-access';
import { defineAccess } from '#platform/access';

import { SeriesEntity } from './series.entity';

export const allowSeries = defineAccess(async (db, userId, { id }) => {
  const series = await db.findOneBy(SeriesEntity, { id });
  return series && findGroupRole(db, userId, series.groupId);
});
