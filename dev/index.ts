import '@expo/metro-runtime';
import { createServices } from '@/infrastructure/createServices';
import { mountApp } from '@/mountApp';
import { SERVER_ORIGIN } from './logins/serverOrigin';
import { TestLogins } from './logins/TestLogins';

const services = createServices(`${SERVER_ORIGIN}/api`);

mountApp({ ...services, SignInFooter: TestLogins });
