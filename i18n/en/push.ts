export const push = {
  threshold: {
    title: {
      airTempC: { high: 'Too hot: {{value}}', low: 'Too cold: {{value}}' },
      airHumidityPct: { high: 'Air too humid: {{value}}', low: 'Air too dry: {{value}}' },
      lightLux: { high: 'Too much light: {{value}}', low: 'Too little light: {{value}}' },
      soilMoisturePct: {
        high: 'Soil too wet: {{value}}',
        high_hydroponic: 'Substrate too wet: {{value}}',
        low: 'Soil too dry: {{value}}',
        low_hydroponic: 'Substrate too dry: {{value}}',
      },
      soilPh: { high: 'pH too high: {{value}}', low: 'pH too low: {{value}}' },
      soilEcMsCm: { high: 'EC too high: {{value}}', low: 'EC too low: {{value}}' },
      vpdKpa: { high: 'VPD too high: {{value}}', low: 'VPD too low: {{value}}' },
    },
    detail: { high: 'maximum is {{limit}}', low: 'minimum is {{limit}}' },
    measuredAt: 'measured at {{time}}',
  },
  offline: {
    title: '{{deviceName}} is offline',
    detail: 'last reading {{time}}',
  },
  wrongClock: {
    title: '{{deviceName}} has the wrong time',
    detail: 'alerts and rules are paused until its clock is set',
  },
  sensorFault: {
    title: {
      airTempC: 'Check the temperature sensor',
      airHumidityPct: 'Check the humidity sensor',
      lightLux: 'Check the light sensor',
      soilMoisturePct: 'Check the soil moisture sensor',
      soilMoisturePct_hydroponic: 'Check the substrate moisture sensor',
      soilPh: 'Check the pH sensor',
      soilEcMsCm: 'Check the EC sensor',
    },
    detail: '{{deviceName}} gets no valid value from it',
  },
  equipmentFault: {
    title: {
      on: '{{equipmentName}} did not turn on',
      off: '{{equipmentName}} did not turn off',
    },
    detail: { on: 'check its power and wiring', off: 'it may still be running' },
  },
  test: {
    title: 'Notifications are working',
    body: 'Tonkla will alert you here when a greenhouse needs you.',
  },
};
