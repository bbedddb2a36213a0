export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** A device capability that the user must allow. */
export interface PermissionGate {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionState>;
}
