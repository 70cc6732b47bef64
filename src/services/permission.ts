/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** A capability that the operating system protects with a permission. */
export interface PermissionControl {
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  /** Prompts when the status is `undetermined`. Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}
