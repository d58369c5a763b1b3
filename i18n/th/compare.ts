import type { compare as english } from '../en/compare';
import type { Translation } from '../translation';

export const compare: Translation<typeof english> = {
  addOrChangeGreenhouses: 'เพิ่มหรือเปลี่ยนโรงเรือน',
  changeGreenhouses: 'เปลี่ยนโรงเรือน',
  chooseGreenhouses: 'เลือกโรงเรือน {{min}}–{{max}} หลัง',
  statistics: 'ค่าสถิติ',
  measuredBy: 'วัดโดย',
  noReadings: 'ไม่มีข้อมูล',
  mixedTimezones: 'ทุกเส้นแสดงช่วงเวลาเดียวกัน แม้โรงเรือนอยู่ต่างเขตเวลา',
  tooFew: {
    title: 'ต้องมีอย่างน้อย 2 โรงเรือน',
    ownerMessage: 'เพิ่มโรงเรือนเพื่อดูค่าของแต่ละหลังเทียบกัน',
    memberMessage: 'ขอให้เจ้าของแชร์โรงเรือนให้คุณเพิ่ม',
    openHistory: 'ดูข้อมูลย้อนหลัง',
  },
};
