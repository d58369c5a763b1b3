import type { Locale } from '@/domain/teams/types';

export type NameTranslator = (englishName: string) => string;

const THAI_NAMES: Record<string, string> = {
  'Demo Farm': 'ฟาร์มตัวอย่าง',
  'Demo School': 'โรงเรียนตัวอย่าง',
  'Demo Owner': 'เจ้าของ ตัวอย่าง',
  'Demo Manager': 'ผู้จัดการ ตัวอย่าง',
  'Demo Operator': 'คนสวน ตัวอย่าง',
  'Demo Viewer': 'นักเรียน ตัวอย่าง',
  'Melon House': 'โรงเรือนเมลอน',
  'Lettuce NFT': 'ผักสลัดรางน้ำ',
  'Seedling Nursery': 'โรงเพาะกล้า',
  'North controller': 'กล่องฝั่งเหนือ',
  'Bed 4 probe': 'หัววัดแปลง 4',
  'Tank controller': 'กล่องถังปุ๋ย',
  'Bench controller': 'กล่องโต๊ะเพาะ',
  'Exhaust fan': 'พัดลมระบายอากาศ',
  'Drip pump': 'ปั๊มน้ำหยด',
  'Grow lights': 'ไฟปลูกพืช',
  'Nutrient pump': 'ปั๊มสารละลาย',
  'Circulation fan': 'พัดลมหมุนเวียน',
  'Misting pump': 'ปั๊มพ่นหมอก',
};

const LONG_NAME_LENGTH = 60;
/** Thai has no spaces between words, so this also tests where a name wraps. */
const LONG_NAME_SUFFIX = 'ของศูนย์วิจัยพืชผักเมืองหนาวบนพื้นที่สูงดอยอินทนนท์เชียงใหม่';

function getThaiName(englishName: string) {
  const thaiName = THAI_NAMES[englishName];
  if (thaiName === undefined) throw new Error(`THAI_NAMES has no entry for "${englishName}"`);
  return thaiName;
}

export function getLongThaiName(englishName: string) {
  return getThaiName(englishName).padEnd(LONG_NAME_LENGTH, LONG_NAME_SUFFIX);
}

export const NAME_TRANSLATORS: Record<Locale, NameTranslator> = {
  en: (englishName) => englishName,
  th: getThaiName,
};
