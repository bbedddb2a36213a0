export const clubErrors = {
  phone_invalid: 'Enter one phone number, like +971 50 123 4567.',
  weekday_required: 'Choose at least one day.',
  last_staff_member: 'A club needs at least one member of staff. Invite someone first.',
  court_in_use: 'Court %{court} is booked for %{startAt}. Move or cancel that booking first.',
};
