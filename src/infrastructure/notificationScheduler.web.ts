/** A browser cannot schedule notifications, so the server sends its reminders by e-mail. */
export const notificationScheduler = undefined;
