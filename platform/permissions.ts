export type PermissionResult = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  requestCamera(): Promise<PermissionResult>;
  openSettings(): Promise<void>;
}
