// For tests that call `jest.mock('expo-location')` and `jest.mock('expo-task-manager')`.
import * as Location from 'expo-location';
import { defineTask, type TaskManagerError } from 'expo-task-manager';

/** Grants precise permission, and tracks the task's registration as the native module does. */
export function mockLocationModule(): void {
  const location = jest.mocked(Location);
  const setTaskRegistered = (isRegistered: boolean): Promise<void> => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    return Promise.resolve();
  };

  mockLocationPermission({});
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  location.startLocationUpdatesAsync.mockImplementation(() => setTaskRegistered(true));
  location.stopLocationUpdatesAsync.mockImplementation(() => setTaskRegistered(false));
  location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
}

export function mockLocationPermission(
  overrides: Partial<Location.LocationPermissionResponse>,
): Location.LocationPermissionResponse {
  const status = overrides.status ?? Location.PermissionStatus.GRANTED;
  const permission: Location.LocationPermissionResponse = {
    status,
    granted: status === Location.PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
    ...overrides,
  };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  return permission;
}

export function createLocationObject(
  coords: Partial<Location.LocationObjectCoords> = {},
  timestamp = 0,
): Location.LocationObject {
  return {
    coords: {
      latitude: 46.5,
      longitude: 8,
      accuracy: 5,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
      ...coords,
    },
    timestamp,
  };
}

/** Calls the most recently defined task handler, as the system does. */
export async function runLocationTask(
  locations: Location.LocationObject[],
  error: TaskManagerError | null = null,
): Promise<void> {
  const { lastCall } = jest.mocked(defineTask).mock;
  if (!lastCall) throw new Error('defineTask has not been called');
  const [taskName, executeTask] = lastCall;
  await executeTask({
    data: error ? null : { locations },
    error,
    executionInfo: { eventId: 'event', taskName },
  });
}
