import '@expo/metro-runtime';
import { createServices } from '@/infrastructure/createServices';
import { mountApp } from '@/mountApp';
import { SERVER_ORIGIN } from './logins/serverOrigin';
import { TestLogins } from './logins/TestLogins';
import { createLocalPushGateway } from './push/localPushGateway';

const services = createServices(`${SERVER_ORIGIN}/api`);
const pushGateway = createLocalPushGateway(services);

mountApp({ ...services, pushGateway, live: pushGateway.live, SignInFooter: TestLogins });
