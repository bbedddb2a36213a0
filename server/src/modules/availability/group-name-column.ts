import { VirtualColumn } from 'typeorm';

/** Reads the name of the group that the entity's `groupId` refers to. */
export function GroupNameColumn(): PropertyDecorator {
  return VirtualColumn('text', {
    query: (alias) => `SELECT name FROM groups WHERE id = ${alias}."groupId"`,
  });
}
