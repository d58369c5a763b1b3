import { calculateVpdKpa } from '@/domain/agronomy';
import type { EquipmentKind } from '@/domain/control/equipment/types';
import type { SensorMetricKey } from '@/domain/metrics';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '@/domain/time';

import { CLEAR_NOON_LUX, getNoise, getWeather } from './weather';

export type ClimateValues = Record<SensorMetricKey, number>;

export interface ClimateProfile {
  /** The fraction of sunlight that passes the roof and any shade net. */
  lightTransmission: number;
  /** How much warmer than outside the house is at night. */
  baseGainC: number;
  /** What a clear noon adds to `baseGainC` without ventilation. */
  solarGainC: number;
  meanPh: number;
  meanEcMsCm: number;
}

/** A fault that adds up to `offset` to a metric, growing and then receding over `rampMs`. */
export interface Disturbance {
  metric: SensorMetricKey;
  offset: number;
  startTime: EpochMs;
  endTime: EpochMs;
  rampMs: number;
}

export const DEFAULT_CLIMATE_PROFILE: ClimateProfile = {
  lightTransmission: 0.62,
  baseGainC: 0.8,
  solarGainC: 7.5,
  meanPh: 6.4,
  meanEcMsCm: 1.85,
};

const AIR_TIME_CONSTANT_MS = 14 * MINUTE_MS;
const FAN_SOLAR_GAIN_FACTOR = 0.8;
const FAN_COOLING_C = 0.6;
const LED_LUX = 7500;
const IRRIGATION_PCT_PER_HOUR = 80;
const SATURATED_MOISTURE_PCT = 78;
const DRY_MOISTURE_PCT = 12;

function getSaturationPressureKpa(airTempC: number): number {
  return calculateVpdKpa(airTempC, 0);
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** The air and root zone of one greenhouse, driven by the weather and the running equipment. */
export class ClimateModel {
  private heatGainC: number;
  private soilMoisturePct = 56;
  private isLedOn = false;

  constructor(
    private readonly profile: ClimateProfile,
    private time: EpochMs,
    private readonly disturbances: Disturbance[] = [],
  ) {
    this.heatGainC = (profile.solarGainC * getWeather(time).sunlightLux) / CLEAR_NOON_LUX;
  }

  /** `runningKinds` is the equipment that has been on since the previous call. */
  advanceTo(time: EpochMs, runningKinds: EquipmentKind[]): void {
    const elapsedMs = time - this.time;
    const sunFraction = getWeather(time).sunlightLux / CLEAR_NOON_LUX;

    const solarGainC = this.profile.solarGainC * sunFraction;
    const ventilatedGainC = solarGainC * FAN_SOLAR_GAIN_FACTOR - FAN_COOLING_C;
    const targetGainC = runningKinds.includes('fan') ? ventilatedGainC : solarGainC;
    this.heatGainC +=
      (targetGainC - this.heatGainC) * (1 - Math.exp(-elapsedMs / AIR_TIME_CONSTANT_MS));

    const dryingPctPerHour = 0.2 + 7 * sunFraction * this.profile.lightTransmission;
    const wettingPctPerHour = runningKinds.includes('pump') ? IRRIGATION_PCT_PER_HOUR : 0;
    const moisturePct =
      this.soilMoisturePct + ((wettingPctPerHour - dryingPctPerHour) * elapsedMs) / HOUR_MS;
    this.soilMoisturePct = Math.min(
      SATURATED_MOISTURE_PCT,
      Math.max(DRY_MOISTURE_PCT, moisturePct),
    );

    this.isLedOn = runningKinds.includes('led');
    this.time = time;
  }

  /** Includes sensor noise, and has the resolution of typical sensors. */
  getValues(): ClimateValues {
    const { time, profile } = this;
    const weather = getWeather(time);
    const sensorNoise = getNoise(time, 25 * MINUTE_MS);
    const airTempC = weather.airTempC + profile.baseGainC + this.heatGainC + 0.12 * sensorNoise;
    const transpirationGainC = (8 * weather.sunlightLux) / CLEAR_NOON_LUX;
    const dewPointC = Math.min(airTempC, weather.dewPointC + transpirationGainC);
    const humidityFraction =
      getSaturationPressureKpa(dewPointC) / getSaturationPressureKpa(airTempC);
    // Salts concentrate as the root zone dries.
    const concentrationFactor = 1 + (55 - this.soilMoisturePct) * 0.003;
    const ecMsCm = profile.meanEcMsCm * concentrationFactor + 0.1 * getNoise(time, 8 * DAY_MS);
    const ph = profile.meanPh + 0.14 * getNoise(time, 11 * DAY_MS) + 0.04 * getNoise(time, DAY_MS);
    const lightLux = weather.sunlightLux * profile.lightTransmission + (this.isLedOn ? LED_LUX : 0);

    const measureValue = (metric: SensorMetricKey, value: number, decimalCount: number): number =>
      roundToDecimals(value + this.getDisturbanceOffset(metric), decimalCount);
    return {
      airTempC: measureValue('airTempC', airTempC, 2),
      airHumidityPct: measureValue('airHumidityPct', 100 * humidityFraction, 1),
      soilMoisturePct: measureValue('soilMoisturePct', this.soilMoisturePct + 0.1 * sensorNoise, 1),
      soilPh: measureValue('soilPh', ph + 0.004 * sensorNoise, 3),
      soilEcMsCm: measureValue('soilEcMsCm', ecMsCm + 0.003 * sensorNoise, 3),
      lightLux: measureValue('lightLux', lightLux, 0),
    };
  }

  private getDisturbanceOffset(metric: SensorMetricKey): number {
    return this.disturbances
      .filter((disturbance) => disturbance.metric === metric)
      .reduce((totalOffset, { offset, startTime, endTime, rampMs }) => {
        const edgeDistanceMs = Math.min(this.time - startTime, endTime - this.time, rampMs);
        return totalOffset + (offset * Math.max(0, edgeDistanceMs)) / rampMs;
      }, 0);
  }
}
