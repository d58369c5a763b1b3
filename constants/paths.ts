import type { MetricKey } from '@/domain/metrics';

type GreenhouseSubpath =
  | 'edit'
  | 'history'
  | `history?metric=${MetricKey}`
  | 'thresholds'
  | 'thresholds?setup=true'
  | 'rules'
  | `${'rules' | 'devices' | 'equipment'}/${string}`;

/** The path of Greenhouse detail or, with `subpath`, of a screen under it. */
export function getGreenhousePath(greenhouseId: string, subpath?: GreenhouseSubpath): string {
  const detailPath = `/greenhouses/${greenhouseId}`;
  return subpath === undefined ? detailPath : `${detailPath}/${subpath}`;
}
