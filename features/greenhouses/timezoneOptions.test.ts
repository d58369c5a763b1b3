import { filterOptions } from '@/components/options';

import { listTimezoneOptions } from './timezoneOptions';

describe.each(['en', 'th'] as const)('time zone search in %s', (locale) => {
  it.each([
    ['bangkok', 'Asia/Bangkok'],
    ['Thailand', 'Asia/Bangkok'],
    ['Chiang Mai', 'Asia/Bangkok'],
    ['กรุงเทพ', 'Asia/Bangkok'],
    ['ไทย', 'Asia/Bangkok'],
    ['ประเทศไทย', 'Asia/Bangkok'],
    ['ญี่ปุ่น', 'Asia/Tokyo'],
    ['Hanoi', 'Asia/Ho_Chi_Minh'],
    ['Calcutta', 'Asia/Kolkata'],
    ['medellin', 'America/Bogota'],
  ])('for %s finds only %s', (query, expected) => {
    const matches = filterOptions(listTimezoneOptions(locale), query);

    expect(matches.map(({ value }) => value)).toEqual([expected]);
  });
});

it('names the city and country in Thai', () => {
  expect(listTimezoneOptions('th').find(({ value }) => value === 'Asia/Bangkok')).toMatchObject({
    label: 'กรุงเทพฯ',
    description: 'ไทย · UTC+7',
  });
});

it('has a Thai name for every city', () => {
  const labels = listTimezoneOptions('th').map(({ label }) => label);

  expect(labels.filter((label) => /[a-z]/i.test(label))).toEqual([]);
});
