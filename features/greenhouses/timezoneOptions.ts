import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getName, registerLocale } from 'i18n-iso-countries';
import thaiCountryNames from 'i18n-iso-countries/langs/th.json';
import { DateTime, FixedOffsetZone } from 'luxon';

import type { Option } from '@/components/options';
import type { Locale } from '@/domain/teams/types';
import { getTimezoneCity } from '@/i18n/timezoneNames';

registerLocale(thaiCountryNames);

/** The database lists only the four largest cities of a zone, and only in English. */
const EXTRA_KEYWORDS: Record<string, string> = {
  'Asia/Bangkok':
    'กรุงเทพมหานคร กทม. Chiang Mai เชียงใหม่ Chiang Rai เชียงราย Khon Kaen ขอนแก่น ' +
    'Nakhon Ratchasima นครราชสีมา Phuket ภูเก็ต Hat Yai หาดใหญ่',
};

function removeLatinAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function createOption(zone: RawTimeZone, locale: Locale): Option<string> {
  const thaiCountryName = getName(zone.countryCode, 'th') ?? zone.countryName;
  const offsetName = FixedOffsetZone.instance(zone.rawOffsetInMinutes).name;
  const keywords = [
    zone.name,
    zone.countryName,
    `ประเทศ${thaiCountryName}`,
    getTimezoneCity(zone.name, 'th'),
    EXTRA_KEYWORDS[zone.name] ?? '',
    ...zone.group.map((timezone) => getTimezoneCity(timezone, 'en')),
    ...zone.mainCities,
    ...zone.mainCities.map(removeLatinAccents),
  ];
  return {
    value: zone.name,
    label: getTimezoneCity(zone.name, locale),
    description: `${locale === 'th' ? thaiCountryName : zone.countryName} · ${offsetName}`,
    keywords: keywords.join(' '),
  };
}

/**
 * Lists the zones nearest to the phone's UTC offset first. Import this module dynamically, to keep
 * its data out of the website's first load.
 */
export function listTimezoneOptions(locale: Locale): Option<string>[] {
  const phoneOffsetMin = DateTime.local().offset;
  const getDistanceMin = (zone: RawTimeZone): number =>
    Math.abs(zone.rawOffsetInMinutes - phoneOffsetMin);
  return [...rawTimeZones]
    .sort((first, second) => getDistanceMin(first) - getDistanceMin(second))
    .map((zone) => createOption(zone, locale));
}
