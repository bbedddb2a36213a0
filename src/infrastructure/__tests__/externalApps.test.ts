import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { externalApps } from '../externalApps';

jest.mock('expo-linking');

it("opens the platform's maps app with the encoded destination", async () => {
  await externalApps.openDirections('Padel & Co');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=Padel%20%26%20Co',
      android: 'geo:0,0?q=Padel%20%26%20Co',
    }),
  );
});
