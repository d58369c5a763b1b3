import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  offline: 'ไม่มีการเชื่อมต่ออินเทอร์เน็ต',
  unknown: 'เกิดข้อผิดพลาด โปรดลองอีกครั้ง',
  unauthenticated: 'คุณออกจากระบบแล้ว โปรดเข้าสู่ระบบอีกครั้ง',
  permissionDenied: 'บทบาทของคุณไม่มีสิทธิ์ทำรายการนี้ โปรดขอสิทธิ์จากเจ้าของ',
  notFound: 'ไม่พบรายการนี้ อาจมีคนลบไปแล้ว',
  invalidInput: 'ข้อมูลบางส่วนไม่ถูกต้อง โปรดตรวจสอบแล้วลองอีกครั้ง',
  rateLimited: 'ทำรายการบ่อยเกินไป โปรดรอสักครู่แล้วลองอีกครั้ง',
  serverUnavailable: 'เซิร์ฟเวอร์ไม่ตอบสนอง โปรดลองอีกครั้งในอีกสักครู่',

  formInvalid: 'โปรดตรวจสอบช่องที่เป็นสีแดง',
  choiceRequired: 'โปรดเลือกหนึ่งรายการ',
  nameRequired: 'โปรดกรอกชื่อ',
  nameTooLong: 'ชื่อยาวได้ไม่เกิน 60 ตัวอักษร',
  numberRequired: 'โปรดกรอกตัวเลข',
  numberInvalid: 'กรอกเฉพาะตัวเลข เช่น 25 หรือ 6.5',
  numberAmbiguous: 'ค่านี้อ่านได้ทั้งหลักพันและทศนิยม โปรดเขียนแบบ 1500 หรือ 1.5',
  numberNotInteger: 'โปรดกรอกจำนวนเต็ม',
  numberOutOfRange: 'โปรดกรอกค่าตั้งแต่ {{min}} ถึง {{max}}',
};
