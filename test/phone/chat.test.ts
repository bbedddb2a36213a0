import { AppState } from 'react-native';
import { openRoute } from './openRoute';

it('leaves messages unread while the app is in the background', async () => {
  AppState.currentState = 'background';

  const { device, responses } = await openRoute('/requests/[id]');

  const endpointNames = device.services.api.call.mock.calls.map(([name]) => name);
  expect(responses[endpointNames.indexOf('getRequest')].value.unreadCount).toBeGreaterThan(0);
  expect(endpointNames).not.toContain('markBookingMessagesRead');
});
