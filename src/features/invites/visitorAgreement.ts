import { createStore } from 'zustand/vanilla';

/** The invite that a visitor agreed to before the web app loaded, until its screen takes over. */
export const visitorAgreement = createStore<{ code: string | null }>(() => ({ code: null }));
