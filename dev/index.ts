import { registerRootComponent } from 'expo';
import { createApp } from '@/root/createApp';
import { browserFileDialogs } from './fakes/browserFileDialogs';
import { persistInLocalStorage } from './fakes/fakeKeyValueStore';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage, type StoredData } from './fakes/fakeStorage';
import { fetchBodyModel } from './fakes/fetchBodyModel';
import { applyScenarios } from './scenarios/applyScenarios';

declare global {
  /** The screen benchmark defines this before the page loads, so that seeding is not launch time. */
  var seededData: StoredData | undefined;
}

const scenarioNames =
  new URLSearchParams(globalThis.location?.search).get('scenario') ??
  process.env.EXPO_PUBLIC_SCENARIO;
const { seededData } = globalThis;
const services = createFakeServices({
  readBodyModel: fetchBodyModel,
  ...(seededData && createFakeStorage(seededData)),
});

if (scenarioNames) {
  applyScenarios(scenarioNames.split(','), services);
} else if (!seededData && 'localStorage' in globalThis) {
  persistInLocalStorage(services.keyValueStore);
}

if ('document' in globalThis) {
  Object.assign(services.fileSharing, browserFileDialogs);
}

// Lets browser tests and the console control the fakes.
Object.assign(globalThis, { fakeServices: services });

registerRootComponent(createApp(services));
