import { canSeePerson } from '#modules/users/person-visibility';
import { defineAccess } from '#platform/access';
import { findVisibleMessage } from './visible-messages';

/** A contact is someone whom the caller can see, or whose chat message the caller can read. */
export const allowPerson = defineAccess<'self' | 'contact'>(async (db, userId, { id }) => {
  if (id === userId) return 'self';
  if (await canSeePerson(db, userId, id)) return 'contact';
  return (await findVisibleMessage(db, userId, id)) ? 'contact' : null;
});
