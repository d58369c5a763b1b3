import type { GreenhouseType } from '../greenhouses/types';
import type { MetricKey } from '../metrics';
import type { Limits, ThresholdSettings } from './types';

export const CROPS = ['lettuce', 'tomato', 'melon', 'strawberry', 'orchid'] as const;
export type Crop = (typeof CROPS)[number];

interface CropLimits {
  dayTempC: Limits;
  nightMaxTempC: number;
  minHumidityPct: number;
  /** Null for a crop whose medium is meant to dry out between waterings. */
  minSoilMoisturePct: number | null;
  ph: Record<GreenhouseType, Limits>;
  solutionEcMsCm: Limits;
}

/**
 * Alert limits, not growing targets. Published targets mostly describe temperate greenhouses and
 * would alert all day in Thailand, so these limits enclose them with a wide margin.
 */
const CROP_LIMITS: Record<Crop, CropLimits> = {
  lettuce: {
    dayTempC: { min: 10, max: 35 },
    nightMaxTempC: 32,
    minHumidityPct: 40,
    minSoilMoisturePct: 35,
    ph: { soil: { min: 5.5, max: 7.3 }, hydroponic: { min: 5.4, max: 7 } },
    solutionEcMsCm: { min: 0.8, max: 2.5 },
  },
  tomato: {
    dayTempC: { min: 12, max: 36 },
    nightMaxTempC: 32,
    minHumidityPct: 40,
    minSoilMoisturePct: 30,
    ph: { soil: { min: 5.3, max: 7.3 }, hydroponic: { min: 5.2, max: 6.8 } },
    solutionEcMsCm: { min: 1.5, max: 4 },
  },
  melon: {
    dayTempC: { min: 15, max: 38 },
    nightMaxTempC: 33,
    minHumidityPct: 35,
    minSoilMoisturePct: 25,
    ph: { soil: { min: 5.6, max: 7.4 }, hydroponic: { min: 5.5, max: 7.1 } },
    solutionEcMsCm: { min: 1, max: 3.5 },
  },
  strawberry: {
    dayTempC: { min: 5, max: 33 },
    nightMaxTempC: 30,
    minHumidityPct: 40,
    minSoilMoisturePct: 35,
    ph: { soil: { min: 5.2, max: 6.9 }, hydroponic: { min: 5.2, max: 6.5 } },
    solutionEcMsCm: { min: 0.6, max: 1.8 },
  },
  orchid: {
    dayTempC: { min: 15, max: 35 },
    nightMaxTempC: 32,
    minHumidityPct: 40,
    minSoilMoisturePct: null,
    ph: { soil: { min: 5, max: 7 }, hydroponic: { min: 5.2, max: 6.8 } },
    solutionEcMsCm: { min: 0.4, max: 1.6 },
  },
};

const MAX_DAY_HUMIDITY_PCT = 95;

function createThreshold(
  metric: MetricKey,
  limits: Limits,
  options: { delayMin: number; nightLimits?: Limits },
): ThresholdSettings {
  return { metric, ...limits, enabled: true, nightLimits: null, ...options };
}

/** Covers only some metrics; the form keeps its values for the others. */
export function getPresetThresholds(crop: Crop, type: GreenhouseType): ThresholdSettings[] {
  const { dayTempC, nightMaxTempC, minHumidityPct, minSoilMoisturePct, ph, solutionEcMsCm } =
    CROP_LIMITS[crop];
  // A soil probe reads bulk EC, which is far below solution EC and falls as the soil dries.
  const ecMsCm = type === 'soil' ? { min: null, max: solutionEcMsCm.max } : solutionEcMsCm;

  const thresholds = [
    createThreshold('airTempC', dayTempC, {
      delayMin: 10,
      nightLimits: { min: dayTempC.min, max: nightMaxTempC },
    }),
    // Tropical nights are close to saturation, and the air needs about two hours of sun to dry.
    createThreshold(
      'airHumidityPct',
      { min: minHumidityPct, max: MAX_DAY_HUMIDITY_PCT },
      { delayMin: 120, nightLimits: { min: minHumidityPct, max: null } },
    ),
    createThreshold('soilPh', ph[type], { delayMin: 15 }),
    createThreshold('soilEcMsCm', ecMsCm, { delayMin: 15 }),
  ];
  if (type === 'soil' && minSoilMoisturePct !== null) {
    thresholds.push(
      createThreshold('soilMoisturePct', { min: minSoilMoisturePct, max: null }, { delayMin: 15 }),
    );
  }
  return thresholds;
}
