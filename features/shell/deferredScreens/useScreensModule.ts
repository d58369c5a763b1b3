import { createImportHook } from '@/hooks/createImportHook';

export const useScreensModule = createImportHook(() => import('./screens'));
