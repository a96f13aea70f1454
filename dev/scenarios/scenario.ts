import type { FakeServices } from '@dev/fakes/fakeServices';
import type { Application } from '@/application/application';

/** Prepares the store or the fakes before the app launches. */
export type Scenario = (application: Application, services: FakeServices) => void;
