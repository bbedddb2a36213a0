export const clubPicker = {
  title: 'Choose a club',
  search: 'Search by name',
  venues: 'Your venues',
  connected: 'Clubs that book in Arba',
  noneConnected: 'None found. Add your club as a venue and book it by message.',
  addVenue: 'Add a venue',
  venueName: 'Venue name',
  mapPoint: 'Map point (optional)',
  phone: 'Phone (optional)',
  saveVenue: 'Save venue',
};
