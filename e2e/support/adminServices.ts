import { createEmulatorServices } from '@/dev/emulators/emulatorServices';

import { ENVIRONMENT } from './settings';

/** The Admin SDK, for set-up that no public callable offers. */
export const adminServices = createEmulatorServices(ENVIRONMENT);
