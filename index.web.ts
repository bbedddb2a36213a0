import '@expo/metro-runtime';
import { previewInviteRoute } from '@arba/domain/base';
import { mountAppLoader } from '@/features/appLoader/mountAppLoader';
import { getApiBaseUrl } from '@/infrastructure/apiBaseUrl';
import { createHttpClient } from '@/infrastructure/httpClient';
import { registerServiceWorker } from '@/infrastructure/serviceWorker';

const httpClient = createHttpClient(getApiBaseUrl());

mountAppLoader({
  importApp: () => import('./webApp'),
  fetchInvitePreview: (code) =>
    httpClient.send<'previewInvite'>(previewInviteRoute, { params: { code } }, { token: null }),
});
registerServiceWorker();
