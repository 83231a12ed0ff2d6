import { toAsync } from './toAsync';

export interface FakePermission<Access extends string> {
  /** The current state. Assign it to simulate a change in the system settings. */
  access: Access | 'undetermined';
  /** The choice made in the system prompt, which appears only while `access` is undetermined. */
  promptAnswer: Access;
  accessRequestCount: number;
  getAccess: () => Promise<Access | 'undetermined'>;
  requestAccess: () => Promise<Access | 'undetermined'>;
}

/** Extend the result with `Object.assign`: a spread copy would not share `access` with it. */
export function createFakePermission<Access extends string>(
  initialAccess: Access,
): FakePermission<Access> {
  const permission: FakePermission<Access> = {
    access: initialAccess,
    promptAnswer: initialAccess,
    accessRequestCount: 0,
    getAccess: toAsync(() => permission.access),
    requestAccess: toAsync(() => {
      permission.accessRequestCount += 1;
      if (permission.access === 'undetermined') permission.access = permission.promptAnswer;
      return permission.access;
    }),
  };
  return permission;
}
