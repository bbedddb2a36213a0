/** Hand-offs to other apps. Each rejects when the device has no app for it. */
export interface ExternalApps {
  /** `destination` is "lat,lng" or the name of a place. */
  openDirections(destination: string): Promise<void>;
  /** `url` has the `webcal:` scheme. */
  openCalendarFeed(url: string): Promise<void>;
  /** Absent in a browser, where a page cannot open the settings. */
  openAppSettings?: () => Promise<void>;
  /** Present from Android 12, where alarms are inexact until the user allows exact ones. */
  openExactAlarmSettings?: () => Promise<void>;
}
