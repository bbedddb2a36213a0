/** The key that each persisted store has in the device's storage. */
export const STORAGE_KEYS = {
  auth: 'arba.auth',
  preferences: 'arba.preferences',
  snapshots: 'arba.snapshots',
};
