import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getSeededPath, openRoute } from './openRoute';

/** Only Android has a back button of its own; an iPhone has the one in the screen's header. */
async function goBack({ pressButton, waitForResponses }) {
  if (Platform.OS === 'ios') return pressButton('Back');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForResponses();
}

it('goes back to the parent screen from the link that launched the app', async () => {
  const app = await openRoute('/sessions/[id]/game-day');

  await goBack(app);

  expect(screen).toHavePathname(getSeededPath('/sessions/[id]'));
});

it('goes back to the open session after a notification about another', async () => {
  const app = await openRoute('/sessions/[id]');
  const otherSessionPath = getSeededPath('/sessions/[id]/split').replace('/split', '');
  act(() => app.device.services.notifications.tapNotification({ path: otherSessionPath }));
  await app.waitForResponses();
  expect(screen).toHavePathname(otherSessionPath);

  await goBack(app);

  expect(screen).toHavePathname(getSeededPath('/sessions/[id]'));
});
