import type { thresholds as english } from '../en/thresholds';
import type { Translation } from '../translation';

export const thresholds: Translation<typeof english> = {
  title: 'เกณฑ์แจ้งเตือน',
  controlName: '{{metric}}: {{label}}',
  alerting: 'แจ้งเตือน',
  fields: {
    min: 'ต่ำสุด',
    max: 'สูงสุด',
    nightMin: 'ต่ำสุดกลางคืน',
    nightMax: 'สูงสุดกลางคืน',
    delayMin: 'รอก่อนแจ้งเตือน',
  },
  errors: {
    minNotBelowMax: 'ต้องน้อยกว่าค่าสูงสุด',
    maxNotAboveMin: 'ต้องมากกว่าค่าต่ำสุด',
    timesEqual: 'โปรดเลือกเวลาที่ไม่ซ้ำกัน',
  },
  currentValue: {
    day: 'ตอนนี้ {{value}} · {{status}}',
    night: 'ตอนนี้ {{value}} · {{status}} (กลางคืน)',
  },
  needsBound: 'ใส่ค่าต่ำสุดหรือสูงสุดก่อน จึงจะแจ้งเตือนได้',
  allDayLightMinimum: 'หากไม่แยกเกณฑ์กลางคืน ค่าต่ำสุดนี้จะแจ้งเตือนทุกคืน',
  options: {
    title: 'เกณฑ์กลางคืนและเวลารอ',
    nightRange: 'กลางคืน {{min}} ถึง {{max}}',
    nightMin: 'กลางคืนไม่ต่ำกว่า {{min}}',
    nightMax: 'กลางคืนไม่เกิน {{max}}',
    noNightLimits: 'กลางคืนไม่ใช้เกณฑ์',
    delay: 'รอ {{duration}}',
  },
  night: {
    toggle: 'แยกเกณฑ์กลางคืน',
    hours: 'กลางคืนคือช่วง {{from}}–{{to}} น.',
    hint: 'ช่องที่เว้นว่างจะไม่แจ้งเตือนกลางคืน',
  },
  delay: {
    unit: 'นาที',
    hint: 'ค่าต้องอยู่นอกเกณฑ์นานเท่านี้จึงแจ้ง หากเว้นว่างจะแจ้งทันที',
  },
  dayHours: {
    change: 'เปลี่ยนเวลา',
    title: 'กลางวันและกลางคืน',
    message: 'เวลานี้ใช้กับเกณฑ์กลางคืนทุกค่า โดยนับตามเขตเวลาของโรงเรือน',
    from: 'เริ่มกลางวัน',
    to: 'เริ่มกลางคืน',
  },
  presets: {
    title: 'เริ่มจากชนิดพืช',
    setupTitle: 'โรงเรือนนี้ปลูกอะไร',
    setupMessage: 'เลือกพืชเพื่อใส่เกณฑ์ตั้งต้น หรือกรอกเองด้านล่าง',
    crops: {
      lettuce: 'ผักสลัด',
      tomato: 'มะเขือเทศ',
      melon: 'เมลอน',
      strawberry: 'สตรอว์เบอร์รี',
      orchid: 'กล้วยไม้',
    },
    applied: 'เกณฑ์เหล่านี้เป็นเพียงค่าตั้งต้นที่เผื่อไว้สำหรับอากาศเมืองไทย โปรดปรับให้เหมาะกับพันธุ์และฤดูกาล แล้วกดบันทึก',
    undo: 'เลิกทำ',
  },
  save: 'บันทึกเกณฑ์',
  saved: 'บันทึกเกณฑ์แล้ว',
  skip: 'ไว้ทีหลัง',
};
