import { createImportHook } from '@/hooks/createImportHook';

/** The only way to the chart library, which must stay out of the website's first download. */
export const useChartModule = createImportHook(() => import('./ChartPlot'));
