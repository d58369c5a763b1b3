import type { Threshold } from '@/domain/alerts/types';
import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice } from '@/test/builders/devices';

import { pressButton } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

interface RenderThresholdsOptions extends RenderAppOptions {
  thresholds?: Threshold[];
  queryString?: string;
}

/** Opens Thresholds for a greenhouse with one device and, by default, air temperature limits. */
export async function renderThresholds({
  thresholds = [buildThreshold()],
  queryString = '',
  ...options
}: RenderThresholdsOptions = {}) {
  const app = await renderApp(`/greenhouses/melon-house/thresholds${queryString}`, {
    ...options,
    documents: { devices: [buildDevice()], thresholds, ...options.documents },
  });
  return {
    ...app,
    /** Returns the input of the call, or undefined if nothing was sent. */
    async submitForm() {
      await pressButton('Save limits');
      return app.backend.listCallInputs('updateThresholds').at(-1);
    },
  };
}
