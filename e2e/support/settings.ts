import { getEnvironment } from '@/dev/emulators/environments';

/** `TONKLA_ENVIRONMENT=dev` runs the tests against a running `npm run dev`. */
export const ENVIRONMENT = getEnvironment(process.env.TONKLA_ENVIRONMENT);

/** Tests with this tag run one at a time, before all others. */
export const EXCLUSIVE_TAG = '@exclusive';

export const WEB_BUILD_DIRECTORY = 'dist/test/web';
