import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);

// @exodus/bytes takes a global Buffer to mean Node's full TextDecoder. A phone has neither.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
