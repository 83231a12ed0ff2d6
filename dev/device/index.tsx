import { registerApp } from '@bootstrap/registerApp';
import { createDeviceServices } from '@device/createDeviceServices';

import { addSimulatedServices, getTileServerOrigin } from './simulatedServices';
import { WalkOverlay } from './WalkOverlay';
import { createWalkStore } from '../walk/walkStore';

const walkStore = createWalkStore();
const services = addSimulatedServices(createDeviceServices(), walkStore, getTileServerOrigin());

registerApp(services, ({ children }) => (
  <>
    {children}
    <WalkOverlay walkStore={walkStore} />
  </>
));
