import type { Permission } from '../services';

/** One permission, and how this system checks and asks for it. */
export interface Grant {
  permission: Permission;
  isGranted(): Promise<boolean>;
  /** Resolves when the user has answered. */
  ask(): Promise<unknown>;
}
