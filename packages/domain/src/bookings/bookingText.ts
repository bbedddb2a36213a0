export const BOOKING_TEXT_PLACEHOLDERS = [
  'club',
  'date',
  'start',
  'end',
  'courts',
  'name',
] as const;

type Placeholder = (typeof BOOKING_TEXT_PLACEHOLDERS)[number];

const PLACEHOLDER = new RegExp(`\\{ ?(${BOOKING_TEXT_PLACEHOLDERS.join('|')}) ?\\}`, 'gi');

/** Replaces each `{placeholder}` in `template`, in any letter case, and leaves other text as typed. */
export function fillBookingText(template: string, values: Record<Placeholder, string>): string {
  return template.replace(
    PLACEHOLDER,
    (_, name: string) => values[name.toLowerCase() as Placeholder],
  );
}
