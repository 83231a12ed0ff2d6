import '@expo/metro-runtime';

import { registerApp } from '@bootstrap/registerApp';

import { createBrowserServices } from './services/browserServices';
import { createSimulator } from './simulator';
import { SimulatorShell } from './SimulatorShell';

const simulator = createSimulator();

registerApp(createBrowserServices(simulator), ({ children }) => (
  <SimulatorShell simulator={simulator}>{children}</SimulatorShell>
));
