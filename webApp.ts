// The chunk that index.web.ts loads on demand: the whole app, with the real services.
import { createApp } from '@/createApp';
import { getApiBaseUrl } from '@/infrastructure/apiBaseUrl';
import { createServices } from '@/infrastructure/createServices';

export const App = createApp(createServices(getApiBaseUrl()));
