export const AVATAR_IDS = [
  'falcon',
  'oryx',
  'camel',
  'gazelle',
  'fox',
  'turtle',
  'palm',
  'dhow',
  'sun',
  'pearl',
  'racket',
  'ball',
] as const;

export type AvatarId = (typeof AVATAR_IDS)[number];
