import type { ExternalApps } from '@/core/externalApps';

const DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1&destination=';

export const externalApps: ExternalApps = {
  // In a browser expo-linking replaces the current page, which would end trip mode.
  async openDirections(destination) {
    window.open(DIRECTIONS_URL + encodeURIComponent(destination), '_blank', 'noreferrer');
  },
  async openCalendarFeed(url) {
    window.open(url, '_blank', 'noreferrer');
  },
};
