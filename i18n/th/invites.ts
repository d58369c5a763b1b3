import type { invites as english } from '../en/invites';
import type { Translation } from '../translation';

export const invites: Translation<typeof english> = {
  title: 'คำเชิญ',
  continue: 'เข้าใช้งาน Tonkla',
  intro: {
    title: 'คุณได้รับคำเชิญ',
    message: 'สร้างบัญชีหรือเข้าสู่ระบบด้วยอีเมลที่ได้รับเชิญ เพื่อดูรายละเอียด',
    signUpMessage: 'โปรดใช้อีเมลที่ได้รับเชิญ',
  },
  offer: {
    title: 'เข้าร่วม {{organisation}}',
    sender: 'เชิญโดย {{name}} · ใช้ได้ถึง {{date}}',
    greenhouses: 'โรงเรือนที่คุณดูได้',
    accept: 'ตอบรับคำเชิญ',
    decline: 'ปฏิเสธ',
    confirmDecline: 'ปฏิเสธคำเชิญ',
    declineTitle: 'ปฏิเสธคำเชิญนี้หรือไม่',
    declineMessage: 'หากจะเข้าร่วม {{organisation}} ภายหลัง ต้องขอให้เจ้าของต่ออายุคำเชิญ',
    joined: 'ยินดีต้อนรับสู่ {{organisation}}',
  },
  verification: {
    title: 'ยืนยันอีเมลของคุณ',
    message: 'มีคำเชิญรอคุณอยู่ เปิดลิงก์ที่เราส่งไปที่ {{email}} แล้วกลับมาที่หน้านี้',
    sending: 'กำลังส่งอีเมล…',
    sent: 'ส่งอีเมลแล้ว ถ้าไม่พบ ลองดูในจดหมายขยะ',
    sendFailed: 'ส่งอีเมลไม่สำเร็จ',
    check: 'เปิดลิงก์แล้ว',
    notVerified: 'ยังไม่ได้ยืนยัน โปรดเปิดลิงก์ในอีเมลฉบับล่าสุด',
    resend: 'ส่งอีเมลอีกครั้ง',
  },
  unavailable: {
    notFound: {
      title: 'ไม่พบคำเชิญ',
      message: 'ลิงก์อาจไม่ครบถ้วน โปรดขอให้ผู้เชิญส่งมาอีกครั้ง',
    },
    wrongAccount: {
      title: 'คำเชิญนี้เป็นของบัญชีอื่น',
      message: 'คำเชิญนี้ไม่ได้ส่งถึง {{email}} โปรดใช้อีเมลที่ได้รับเชิญ',
    },
    expired: {
      title: 'คำเชิญหมดอายุแล้ว',
      message: 'โปรดขอให้ {{name}} ต่ออายุคำเชิญเข้าร่วม {{organisation}} แล้วใช้ลิงก์เดิมได้เลย',
    },
    revoked: {
      title: 'คำเชิญถูกยกเลิกแล้ว',
      message: 'หากต้องการเข้าร่วม {{organisation}} โปรดขอคำเชิญใหม่จากเจ้าของ',
    },
    declined: {
      title: 'คุณปฏิเสธคำเชิญนี้แล้ว',
      message: 'หากเปลี่ยนใจ โปรดขอให้ {{name}} ต่ออายุคำเชิญเข้าร่วม {{organisation}}',
    },
    accepted: {
      title: 'คำเชิญนี้ใช้ไปแล้ว',
      message: 'หากต้องการกลับเข้าร่วม {{organisation}} โปรดขอคำเชิญใหม่จากเจ้าของ',
    },
  },
  alreadyMember: {
    title: 'คุณเข้าร่วมแล้ว',
    message: 'คุณเป็นสมาชิกของ {{organisation}} อยู่แล้ว',
  },
  none: {
    title: 'ไม่มีคำเชิญที่รอตอบรับ',
    message: 'ไม่พบคำเชิญถึง {{email}} โปรดขอให้เจ้าของเชิญอีเมลนี้ หรือต่ออายุคำเชิญเดิม',
    memberMessage: 'คุณเป็นสมาชิกของ {{organisations}} อยู่แล้ว และไม่มีคำเชิญอื่นถึง {{email}}',
    checkAgain: 'ตรวจสอบอีกครั้ง',
  },
  welcome: {
    title: 'ยินดีต้อนรับ',
    formerMember: 'คุณไม่ได้เป็นสมาชิกขององค์กรใดแล้ว',
    createTitle: 'เพิ่มฟาร์มหรือโรงเรียน',
    createMessage: 'คุณจะเป็นเจ้าของ และเชิญคนอื่นเข้าร่วมได้ภายหลัง',
    create: 'สร้างองค์กร',
    createInstead: 'สร้างองค์กรของตัวเอง',
    noInviteTitle: 'หากต้องการเข้าร่วมทีมหรือชั้นเรียน',
    noInviteMessage: 'ยังไม่มีคำเชิญ โปรดขอให้เจ้าของส่งคำเชิญถึง {{email}}',
    lookupFailed: 'ตรวจสอบคำเชิญไม่สำเร็จ',
  },
};
