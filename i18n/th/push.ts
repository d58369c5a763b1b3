import type { push as english } from '../en/push';
import type { Translation } from '../translation';

export const push: Translation<typeof english> = {
  threshold: {
    title: {
      airTempC: { high: 'ร้อนเกินไป: {{value}}', low: 'เย็นเกินไป: {{value}}' },
      airHumidityPct: { high: 'อากาศชื้นเกินไป: {{value}}', low: 'อากาศแห้งเกินไป: {{value}}' },
      lightLux: { high: 'แสงแรงเกินไป: {{value}}', low: 'แสงน้อยเกินไป: {{value}}' },
      soilMoisturePct: {
        high: 'ดินแฉะเกินไป: {{value}}',
        high_hydroponic: 'วัสดุปลูกแฉะเกินไป: {{value}}',
        low: 'ดินแห้งเกินไป: {{value}}',
        low_hydroponic: 'วัสดุปลูกแห้งเกินไป: {{value}}',
      },
      soilPh: { high: 'ค่า pH สูงเกินไป: {{value}}', low: 'ค่า pH ต่ำเกินไป: {{value}}' },
      soilEcMsCm: { high: 'ค่า EC สูงเกินไป: {{value}}', low: 'ค่า EC ต่ำเกินไป: {{value}}' },
      vpdKpa: { high: 'ค่า VPD สูงเกินไป: {{value}}', low: 'ค่า VPD ต่ำเกินไป: {{value}}' },
    },
    detail: { high: 'ตั้งไว้ไม่เกิน {{limit}}', low: 'ตั้งไว้ไม่ต่ำกว่า {{limit}}' },
    measuredAt: 'วัดเมื่อ {{time}} น.',
  },
  offline: {
    title: '{{deviceName}} ขาดการเชื่อมต่อ',
    detail: 'ส่งค่าล่าสุดเมื่อ {{time}} น.',
  },
  wrongClock: {
    title: 'นาฬิกาของ {{deviceName}} ไม่ตรง',
    detail: 'การแจ้งเตือนและกฎจะไม่ทำงานจนกว่าจะตั้งเวลาให้ตรง',
  },
  sensorFault: {
    title: {
      airTempC: 'เซนเซอร์อุณหภูมิขัดข้อง',
      airHumidityPct: 'เซนเซอร์ความชื้นอากาศขัดข้อง',
      lightLux: 'เซนเซอร์แสงขัดข้อง',
      soilMoisturePct: 'เซนเซอร์ความชื้นดินขัดข้อง',
      soilMoisturePct_hydroponic: 'เซนเซอร์ความชื้นวัสดุปลูกขัดข้อง',
      soilPh: 'เซนเซอร์ pH ขัดข้อง',
      soilEcMsCm: 'เซนเซอร์ EC ขัดข้อง',
    },
    detail: '{{deviceName}} อ่านค่าจากเซนเซอร์นี้ไม่ได้',
  },
  equipmentFault: {
    title: {
      on: 'เปิด {{equipmentName}} ไม่สำเร็จ',
      off: 'ปิด {{equipmentName}} ไม่สำเร็จ',
    },
    detail: { on: 'โปรดตรวจไฟเลี้ยงและสายไฟ', off: 'เครื่องอาจยังทำงานอยู่' },
  },
  test: {
    title: 'การแจ้งเตือนใช้งานได้แล้ว',
    body: 'Tonkla จะแจ้งให้ทราบเมื่อโรงเรือนมีสิ่งผิดปกติ',
  },
};
