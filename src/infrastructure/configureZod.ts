import { z } from 'zod';

// zod otherwise compiles schemas with `new Function`, which the web app's Content-Security-Policy
// forbids. A schema reads this setting when it is created, so entry points import this file first.
z.config({ jitless: true });
