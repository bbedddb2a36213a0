export const messageBooking = {
  sendStep: '1. Ask the club',
  recordStep: '2. Record what it answered',
  text: 'Booking text',
  share: 'Share',
  copy: 'Copy',
  call: 'Call the club',
  defaultTemplate:
    'Hello {club}, could we book {courts} on {date}, from {start} to {end}? Thank you, {name}',
  editTemplate: 'Edit template',
  editVenue: 'Edit venue',
  template: 'Template',
  templateHint:
    'These are filled in for each session: %{placeholders}. Leave it empty for the standard text.',
  courtNumbers: { one: 'Court number', other: 'Court numbers (choose %{count})' },
  higherNumbers: 'Show higher numbers',
  record: 'Record booking',
};
