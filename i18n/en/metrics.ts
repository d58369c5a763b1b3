/** `_hydroponic` is an i18next context: the name in a greenhouse that has no soil. */
export const metrics = {
  names: {
    airTempC: 'Air temp',
    airHumidityPct: 'Humidity',
    lightLux: 'Light',
    soilMoisturePct: 'Soil moisture',
    soilMoisturePct_hydroponic: 'Moisture',
    soilPh: 'Soil pH',
    soilPh_hydroponic: 'pH',
    soilEcMsCm: 'Soil EC',
    soilEcMsCm_hydroponic: 'EC',
    vpdKpa: 'VPD',
  },
  namesInSentence: {
    airTempC: 'air temp',
    airHumidityPct: 'humidity',
    lightLux: 'light',
    soilMoisturePct: 'soil moisture',
    soilMoisturePct_hydroponic: 'moisture',
    soilPh: 'soil pH',
    soilPh_hydroponic: 'pH',
    soilEcMsCm: 'soil EC',
    soilEcMsCm_hydroponic: 'EC',
    vpdKpa: 'VPD',
  },
};
