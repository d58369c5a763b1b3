import type { Locale } from '@/domain/teams/types';

interface Calendar {
  /** Added to the Gregorian year. */
  yearOffset: number;
  /** From January. */
  months: string[];
  /** From Monday. */
  weekdays: Record<'short' | 'long', string[]>;
}

/** Listed here because Intl's Thai names and default calendar differ between platforms. */
export const CALENDARS: Record<Locale, Calendar> = {
  en: {
    yearOffset: 0,
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    weekdays: {
      short: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
      long: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    },
  },
  th: {
    yearOffset: 543,
    months: [
      'ม.ค.',
      'ก.พ.',
      'มี.ค.',
      'เม.ย.',
      'พ.ค.',
      'มิ.ย.',
      'ก.ค.',
      'ส.ค.',
      'ก.ย.',
      'ต.ค.',
      'พ.ย.',
      'ธ.ค.',
    ],
    weekdays: {
      short: ['จ.', 'อ.', 'พ.', 'พฤ.', 'ศ.', 'ส.', 'อา.'],
      long: ['วันจันทร์', 'วันอังคาร', 'วันพุธ', 'วันพฤหัสบดี', 'วันศุกร์', 'วันเสาร์', 'วันอาทิตย์'],
    },
  },
};
