import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: 'ข้อมูลย้อนหลัง',
  metric: 'ค่าที่วัด',
  device: 'กล่องควบคุม',
  removedDevice: '{{name}} (นำออกแล้ว)',
  range: {
    label: 'ช่วงเวลา',
    '24h': '24 ชม.',
    '7d': '7 วัน',
    '30d': '30 วัน',
    custom: 'เลือกเอง',
    chooseDates: 'เลือกช่วงวันที่',
    changeDates: 'เปลี่ยนช่วงวันที่: {{dates}}',
    startDate: 'ตั้งแต่',
    endDate: 'ถึง',
    hint: 'เลือกได้ไม่เกิน {{dayCount}} วัน นับรวมวันแรกและวันสุดท้าย',
    lastDays: '{{dayCount}} วันล่าสุด',
    apply: 'ตกลง',
    errors: {
      dateInvalid: 'โปรดกรอกวันที่ให้ครบ',
      endBeforeStart: 'วันสุดท้ายต้องไม่อยู่ก่อนวันแรก',
      rangeTooLong: 'เลือกได้ไม่เกิน {{dayCount}} วัน',
      startInFuture: 'วันแรกต้องไม่เกินวันนี้',
    },
  },
  chart: {
    label: 'กราฟ {{metric}}',
    loadFailed: 'โหลดกราฟไม่สำเร็จ โปรดตรวจสอบการเชื่อมต่อ',
    showLatest: 'ล่าสุด',
    hourExtent: 'เฉลี่ยรายชั่วโมง · ต่ำสุด {{min}} · สูงสุด {{max}}',
    limits: { min: 'ต่ำสุด {{limit}}', max: 'สูงสุด {{limit}}' },
  },
  statistics: {
    min: 'ต่ำสุด',
    average: 'เฉลี่ย',
    max: 'สูงสุด',
    inRange: 'อยู่ในเกณฑ์',
  },
  runs: {
    duration: 'ทำงาน {{duration}}',
    none: 'ไม่ได้ทำงาน',
    loadFailed: 'โหลดเวลาทำงานของอุปกรณ์ไม่สำเร็จ',
  },
  notes: {
    timezone: 'เขตเวลา: {{city}}',
    gaps: 'ไม่มีข้อมูลช่วง {{periods}}',
    gapTotal: 'ข้อมูลขาดหาย {{gapCount}} ช่วง รวม {{duration}}',
    hourly: 'เส้นคือค่าเฉลี่ยรายชั่วโมง แถบจางคือค่าต่ำสุดถึงสูงสุด',
  },
  empty: {
    title: 'ไม่มีข้อมูลในช่วงเวลานี้',
    message: 'ลองเลือกช่วงเวลาที่ยาวขึ้นหรือวันอื่น',
    noSensor: 'โรงเรือนนี้ยังไม่มีเซนเซอร์วัด{{metric}} ลองเลือกค่าอื่น',
    noDevice: 'ข้อมูลจะแสดงที่นี่ทันทีที่เชื่อมต่อกล่องควบคุม',
  },
  climate: {
    dewPoint: 'จุดน้ำค้าง',
    lightToday: 'แสงวันนี้',
    vpdExplanation: 'อากาศดึงน้ำจากใบแรงแค่ไหน พืชส่วนใหญ่ชอบ 0.4–1.6 kPa',
    dewPointExplanation: 'ใบที่เย็นกว่านี้จะมีหยดน้ำเกาะ เสี่ยงต่อเชื้อรา',
    lightExplanation: 'แสงสะสมตั้งแต่เที่ยงคืน (DLI) ประมาณจากค่า lux',
    openVpdHistory: 'ดู VPD ย้อนหลัง',
    dailyLight: 'แสงสะสมรายวัน (DLI)',
    missingData: 'ข้อมูลไม่ครบ ค่าจริงอาจสูงกว่านี้',
  },
};
