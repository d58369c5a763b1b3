import { useEffect, useState } from 'react';

import { logError } from '@/platform/logError';

import type * as ChartModule from './ChartPlot';

type ChartModuleState =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; module: typeof ChartModule };

/** Becomes `ready` after the first load, so that later charts draw in their first render. */
let initialState: ChartModuleState = { status: 'loading' };

/** Loads the chart library on first use, which keeps it out of the website's first download. */
export function useChartModule(): ChartModuleState {
  const [state, setState] = useState(initialState);

  useEffect(() => {
    if (state.status !== 'loading') return;
    import('./ChartPlot').then(
      (module) => {
        initialState = { status: 'ready', module };
        setState(initialState);
      },
      (error: unknown) => {
        logError('Loading the chart module', error);
        setState({ status: 'error', retry: () => setState({ status: 'loading' }) });
      },
    );
  }, [state.status]);

  return state;
}
