import * as Location from 'expo-location';

import { mockLocationModule, mockLocationPermission } from '@dev/testing/device/expoLocation';

import { createLocationAccess } from './locationAccess';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;

function mockPromptResult(result: Partial<Location.LocationPermissionResponse>) {
  mockLocationPermission({ status: UNDETERMINED });
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockImplementation(() => Promise.resolve(mockLocationPermission(result)));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLocationModule();
});

test.each<[Partial<Location.LocationPermissionResponse>, string]>([
  [{ status: UNDETERMINED }, 'undetermined'],
  [{ status: DENIED, canAskAgain: false }, 'denied'],
  [{ status: GRANTED, android: { accuracy: 'fine' } }, 'granted'],
  [{ status: GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }, 'granted'],
  [{ status: GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
])('reports the permission %j as %s', async (permission, expectedAccess) => {
  mockLocationPermission(permission);

  expect(await createLocationAccess().getAccess()).toBe(expectedAccess);
});

test.each([GRANTED, DENIED])('reports disabled services when permission is %s', async (status) => {
  mockLocationPermission({ status });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await createLocationAccess().getAccess()).toBe('servicesDisabled');
});

test('offers the prompt again after a one-time grant has expired', async () => {
  mockLocationPermission({ status: DENIED, canAskAgain: true });

  expect(await createLocationAccess().getAccess()).toBe('undetermined');
});

test('reports a refused prompt as denied although the system would prompt again', async () => {
  mockPromptResult({ status: DENIED, canAskAgain: true });
  const { getAccess, requestAccess } = createLocationAccess();

  await requestAccess();

  expect(await getAccess()).toBe('denied');
});

test('returns the access chosen in the prompt', async () => {
  mockPromptResult({ status: GRANTED, android: { accuracy: 'coarse' } });

  expect(await createLocationAccess().requestAccess()).toBe('approximate');
});

test('never reads or requests the background permission', async () => {
  mockPromptResult({ status: GRANTED });

  await createLocationAccess().requestAccess();

  expect(Location.getBackgroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('makes no request when access is already granted', async () => {
  await createLocationAccess().requestAccess();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
