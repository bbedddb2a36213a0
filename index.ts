import '@expo/metro-runtime';
import { getApiBaseUrl } from '@/infrastructure/apiBaseUrl';
import { createServices } from '@/infrastructure/createServices';
import { mountApp } from '@/mountApp';

mountApp(createServices(getApiBaseUrl()));
