import { createStore } from 'zustand/vanilla';

/**
 * The invite that the user has agreed to. It holds the code itself, so that agreeing to one invite
 * never accepts another. It is outside React, as a visitor can agree before the app has loaded.
 */
export const inviteAgreement = createStore<{ code: string | null }>(() => ({ code: null }));
