import type { InputOf } from '@arba/domain';
import type { SeedServer, SeedUser } from './seedServer';

/** Keyed by the local part of each address at example.com. */
const PROFILES = {
  lina: { displayName: 'Lina Haddad', level: 5, avatarId: 'falcon' },
  omar: { displayName: 'Omar Saeed', level: 4, avatarId: 'oryx' },
  sara: { displayName: 'Sara Novak', level: 6, avatarId: 'fox' },
  raj: { displayName: 'Raj Menon', level: 3, avatarId: 'racket' },
  tom: { displayName: 'Tom Ellis', level: 2, avatarId: 'camel' },
  yusuf: { displayName: 'يوسف الكعبي', level: 5, avatarId: 'dhow' },
  nadia: { displayName: 'Nadia Karim', level: 3, avatarId: 'gazelle' },
  jose: { displayName: 'José Ortega', level: 6, avatarId: 'ball' },
  mei: { displayName: 'Mei Tan', level: 4, avatarId: 'pearl' },
  farah: { displayName: 'Farah Aziz', level: 2, avatarId: 'turtle' },
  hessa: { displayName: 'Hessa Rashid', avatarId: 'palm', role: 'club' },
} satisfies Record<string, InputOf<'updateMe'>['body']>;

export type People = Record<keyof typeof PROFILES, SeedUser>;

export async function seedPeople(server: SeedServer): Promise<People> {
  const entries = Object.entries(PROFILES).map(async ([name, profile]) => {
    const user = await server.signIn(`${name}@example.com`);
    await user.call('updateMe', { body: profile });
    return [name, user];
  });
  return Object.fromEntries(await Promise.all(entries));
}
