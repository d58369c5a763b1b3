import { useEffect, useState } from 'react';

import { logError } from '@/platform/logError';

type ImportState<Module> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; module: Module };

/**
 * Returns a hook that loads a module on first use, which keeps the module out of the website's
 * first download. Once the module has loaded, the hook is ready in a component's first render.
 */
export function createImportHook<Module>(
  importModule: () => Promise<Module>,
): () => ImportState<Module> {
  let loadedState: ImportState<Module> | null = null;

  async function loadModule(): Promise<ImportState<Module>> {
    loadedState = { status: 'ready', module: await importModule() };
    return loadedState;
  }

  return function useImportedModule() {
    const [state, setState] = useState<ImportState<Module>>(loadedState ?? { status: 'loading' });

    useEffect(() => {
      if (state.status !== 'loading') return;
      loadModule().then(setState, (error: unknown) => {
        logError('Dynamic import', error);
        setState({ status: 'error', retry: () => setState({ status: 'loading' }) });
      });
    }, [state.status]);

    return state;
  };
}
