import { createLinearScale } from '@/components/charts/linearScale';
import type { Limits } from '@/domain/alerts/types';

/** The limits have fixed positions, above their fields, and the scale adapts to them. */
const MIN_POSITION = 0.2;
const MAX_POSITION = 0.8;
const CENTRE_POSITION = 0.5;

/** Positions are fractions of the track's width. */
interface GaugeLayout {
  band: { start: number; end: number } | null;
  valuePosition: number;
}

/** A lone limit has no span of its own, so the scale comes from its size. */
function estimateSpan(limit: number): number {
  return Math.max(Math.abs(limit) * 2, 1);
}

function getScaleDomain({ min, max }: Limits): [number, number] | null {
  if (min !== null && max !== null) return min < max ? [min, max] : null;
  if (min !== null) return [min, min + estimateSpan(min)];
  if (max !== null) return [max - estimateSpan(max), max];
  return null;
}

export function getGaugeLayout(limits: Limits, value: number | null): GaugeLayout {
  const domain = getScaleDomain(limits);
  if (domain === null) return { band: null, valuePosition: CENTRE_POSITION };

  const getPosition = createLinearScale(domain, [MIN_POSITION, MAX_POSITION]);
  return {
    band: {
      start: limits.min === null ? 0 : MIN_POSITION,
      end: limits.max === null ? 1 : MAX_POSITION,
    },
    valuePosition: value === null ? CENTRE_POSITION : Math.min(Math.max(getPosition(value), 0), 1),
  };
}
