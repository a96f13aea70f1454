import { registerRootComponent } from 'expo';
import { createApp } from '@/root/createApp';
import { browserFileDialogs } from './fakes/browserFileDialogs';
import { persistInLocalStorage } from './fakes/fakeKeyValueStore';
import { createFakeServices } from './fakes/fakeServices';
import { fetchBodyModel } from './fakes/fetchBodyModel';
import { applyScenarios } from './scenarios/applyScenarios';

const scenarioNames =
  new URLSearchParams(globalThis.location?.search).get('scenario') ??
  (process.env.EXPO_PUBLIC_SCENARIO as string | undefined);
const services = createFakeServices({ readBodyModel: fetchBodyModel });

if (scenarioNames) {
  applyScenarios(scenarioNames.split(','), services);
} else if ('localStorage' in globalThis) {
  persistInLocalStorage(services.keyValueStore);
}

if ('document' in globalThis) {
  Object.assign(services.fileSharing, browserFileDialogs);
}

// Lets browser tests and the console control the fakes.
Object.assign(globalThis, { fakeServices: services });

registerRootComponent(createApp(services));
