import * as Location from 'expo-location';

import { mockLocationModule, mockLocationPermission } from '@dev/testing/device/expoLocation';

import { getLocationAccess, requestLocationAccess } from './locationAccess';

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
  [{ status: DENIED }, 'denied'],
  [{ status: GRANTED, android: { accuracy: 'fine' } }, 'granted'],
  [{ status: GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }, 'granted'],
  [{ status: GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
])('reports the permission %j as %s', async (permission, expectedAccess) => {
  mockLocationPermission(permission);

  expect(await getLocationAccess()).toBe(expectedAccess);
});

test.each([GRANTED, DENIED])('reports disabled services when permission is %s', async (status) => {
  mockLocationPermission({ status });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await getLocationAccess()).toBe('servicesDisabled');
});

test('returns the access chosen in the prompt', async () => {
  mockPromptResult({ status: GRANTED, android: { accuracy: 'coarse' } });

  expect(await requestLocationAccess()).toBe('approximate');
});

test('never reads or requests the background permission', async () => {
  mockPromptResult({ status: GRANTED });

  await requestLocationAccess();

  expect(Location.getBackgroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('makes no request when access is already granted', async () => {
  await requestLocationAccess();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
