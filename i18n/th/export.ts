import type { csvExport as english } from '../en/export';
import type { Translation } from '../translation';

export const csvExport: Translation<typeof english> = {
  subtitle: 'บันทึกทุกค่าที่วัดเป็นไฟล์ เปิดใน Excel ได้',
  rangeHint: 'เลือกได้ถึง {{dayCount}} วัน',
  metrics: 'ค่าที่วัด',
  metricRequired: 'โปรดเลือกอย่างน้อย 1 ค่า',
  retentionWarning: 'ระบบเก็บค่ารายครั้งไว้ 1 ปี ไฟล์จึงไม่มีข้อมูลก่อน {{date}} แต่ยังดูค่ารายชั่วโมงได้จากกราฟ',
  submit: 'ส่งออก CSV',
  progress: 'กำลังเตรียมไฟล์',
  rowCount_other: '{{rowCount}} รายการ',
  cancelled: 'ยกเลิกการส่งออกแล้ว ไม่มีการบันทึกไฟล์',
  exported: 'ส่งออกแล้ว {{rows}}',
  shareAgain: 'แชร์อีกครั้ง',
  shareFailed: 'เปิดการแชร์ไม่สำเร็จ โปรดลองอีกครั้ง',
  downloadAgain: 'ดาวน์โหลดอีกครั้ง',
  empty: 'จึงไม่ได้สร้างไฟล์ ลองเลือกช่วงเวลาที่ยาวขึ้นหรือวันอื่น',
  failed: 'ส่งออกไม่สำเร็จ ไม่มีการบันทึกไฟล์',
  fileError: 'บันทึกไฟล์ไม่ได้ โปรดเพิ่มพื้นที่ว่างแล้วลองอีกครั้ง',
  noGreenhouse: {
    title: 'ยังไม่มีข้อมูลให้ส่งออก',
    ownerMessage: 'เพิ่มโรงเรือนและเชื่อมต่อกล่องควบคุมก่อน',
    memberMessage: 'ขอให้เจ้าของแชร์โรงเรือนให้คุณ',
  },
};
