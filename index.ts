import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { getApiBaseUrl } from '@/infrastructure/apiBaseUrl';
import { createServices } from '@/infrastructure/createServices';
import { registerServiceWorker } from '@/infrastructure/serviceWorker';
import { mountApp } from '@/mountApp';

mountApp(createServices(getApiBaseUrl()));
if (Platform.OS === 'web') registerServiceWorker();
