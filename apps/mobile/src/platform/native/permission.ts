import type { PermissionResponse } from 'expo';
import type { Permission } from '../platform';

export function permissionOf({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
