import type { Locale } from '@/domain/teams/types';

/** Hermes has no localised zone names. A city that is not listed keeps its Latin spelling. */
const THAI_CITY_NAMES: Record<string, string> = {
  'America/Los_Angeles': 'ลอสแอนเจลิส',
  'America/New_York': 'นิวยอร์ก',
  'Asia/Bangkok': 'กรุงเทพฯ',
  'Asia/Brunei': 'บรูไน',
  'Asia/Dhaka': 'ธากา',
  'Asia/Dubai': 'ดูไบ',
  'Asia/Ho_Chi_Minh': 'โฮจิมินห์',
  'Asia/Hong_Kong': 'ฮ่องกง',
  'Asia/Jakarta': 'จาการ์ตา',
  'Asia/Jerusalem': 'เยรูซาเล็ม',
  'Asia/Kathmandu': 'กาฐมาณฑุ',
  'Asia/Kolkata': 'โกลกาตา',
  'Asia/Kuala_Lumpur': 'กัวลาลัมเปอร์',
  'Asia/Manila': 'มะนิลา',
  'Asia/Phnom_Penh': 'พนมเปญ',
  'Asia/Seoul': 'โซล',
  'Asia/Shanghai': 'เซี่ยงไฮ้',
  'Asia/Singapore': 'สิงคโปร์',
  'Asia/Taipei': 'ไทเป',
  'Asia/Tokyo': 'โตเกียว',
  'Asia/Vientiane': 'เวียงจันทน์',
  'Asia/Yangon': 'ย่างกุ้ง',
  'Australia/Sydney': 'ซิดนีย์',
  'Europe/Amsterdam': 'อัมสเตอร์ดัม',
  'Europe/Berlin': 'เบอร์ลิน',
  'Europe/London': 'ลอนดอน',
  'Europe/Paris': 'ปารีส',
};

/** `Ho Chi Minh` for `Asia/Ho_Chi_Minh`. */
export function getTimezoneCity(timezone: string, locale: Locale): string {
  const latinName = timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return locale === 'th' ? (THAI_CITY_NAMES[timezone] ?? latinName) : latinName;
}
