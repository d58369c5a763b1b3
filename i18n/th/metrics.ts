import type { metrics as english } from '../en/metrics';
import type { Translation } from '../translation';

const names = {
  airTempC: 'อุณหภูมิ',
  airHumidityPct: 'ความชื้นอากาศ',
  lightLux: 'แสง',
  soilMoisturePct: 'ความชื้นดิน',
  soilMoisturePct_hydroponic: 'ความชื้นวัสดุ',
  soilPh: 'pH ดิน',
  soilPh_hydroponic: 'pH',
  soilEcMsCm: 'EC ดิน',
  soilEcMsCm_hydroponic: 'EC',
  vpdKpa: 'VPD',
};

export const metrics: Translation<typeof english> = {
  names,
  namesInSentence: {
    ...names,
    lightLux: 'ความเข้มแสง',
    soilPh: 'ค่า pH ดิน',
    soilPh_hydroponic: 'ค่า pH',
    soilEcMsCm: 'ค่า EC ดิน',
    soilEcMsCm_hydroponic: 'ค่า EC',
    vpdKpa: 'ค่า VPD',
  },
};
