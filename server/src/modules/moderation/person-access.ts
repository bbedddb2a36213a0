import { canSeePerson } from '#modules/users/person-visibility';
import { defineAccess } from '#platform/access';

export const allowPerson = defineAccess<'self' | 'contact'>(async (db, userId, { id }) => {
  if (id === userId) return 'self';
  return (await canSeePerson(db, userId, id)) ? 'contact' : null;
});
