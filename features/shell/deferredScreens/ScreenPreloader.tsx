import { useScreensModule } from './useScreensModule';

/** Downloads the website's deferred screens, so that they open at once and without a network. */
export function ScreenPreloader(): null {
  useScreensModule();
  return null;
}
