/** The key that each persisted store has in the device's storage. */
export const STORAGE_KEYS = {
  auth: 'arba.auth',
  revocations: 'arba.revocations',
  preferences: 'arba.preferences',
  snapshots: 'arba.snapshots',
  chats: 'arba.chats',
};
