import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Locale } from '@/domain/teams/types';
import type { LogEntry, LogEvent } from '@/domain/usageLog/types';
import { CONTROL_CASES } from '@/test/app/logEntryCases/controlCases';
import { MONITORING_CASES } from '@/test/app/logEntryCases/monitoringCases';
import { TEAM_CASES } from '@/test/app/logEntryCases/teamCases';
import { renderComponent } from '@/test/app/renderComponent';
import { buildLogEntry } from '@/test/builders/teams';

import { LogEntryText } from './LogEntryText';

const LOOKUPS = {
  namesById: new Map([['north', 'North']]),
  greenhouseTypesByName: new Map([['Lettuce NFT', 'hydroponic' as const]]),
};

/** The types of the three tables together require a case for every LogAction. */
const CASES = [
  { targetName: 'Fan', table: CONTROL_CASES },
  { targetName: 'North', table: MONITORING_CASES },
  { targetName: 'Target', table: TEAM_CASES },
].flatMap(({ targetName, table }) =>
  Object.entries<{ detail: unknown; en: string[]; th: string[] }[]>(table).flatMap(
    ([action, cases]) =>
      cases.map(({ detail, ...expectedLines }) => ({
        action,
        sentence: expectedLines.en[0],
        entry: buildLogEntry({ action, detail } as LogEvent, { userName: 'User', targetName }),
        expectedLines,
      })),
  ),
);

function renderEntry(entry: LogEntry, locale: Locale = 'en') {
  renderComponent(
    <View testID="entry">
      <LogEntryText entry={entry} timezone="Asia/Bangkok" lookups={LOOKUPS} />
    </View>,
    locale,
  );
  return screen.getByTestId('entry');
}

describe('LogEntryText', () => {
  describe.each(['en', 'th'] as const)('in locale %s', (locale) => {
    it.each(CASES)('describes $action: $sentence', ({ entry, expectedLines }) => {
      expect(renderEntry(entry, locale)).toHaveTextContent(expectedLines[locale].join(''));
    });
  });

  it('uses the metric name of the growing type', () => {
    const entry = buildLogEntry(
      {
        action: 'rejectMetricValue',
        detail: { metric: 'soilPh', reason: 'missing', receivedValue: null },
      },
      { targetType: 'device', targetName: 'Probe', greenhouseName: 'Lettuce NFT' },
    );

    expect(renderEntry(entry)).toHaveTextContent('Probe stopped sending pH');
  });

  it.each(['<b>A</b> & "B"', '$t(common.cancel)', '{{target}}'])(
    'shows the name %j as plain text',
    (userName) => {
      const entry = buildLogEntry({ action: 'createOrganisation', detail: {} }, { userName });

      expect(renderEntry(entry)).toHaveTextContent(`${userName} created Test Farm`);
    },
  );

  it('asks for an update when a newer server logged an unknown action', () => {
    const entry = buildLogEntry({ action: 'futureAction', detail: {} } as unknown as LogEvent);

    expect(renderEntry(entry)).toHaveTextContent(
      'Update the app to read this entry about Test Farm',
    );
  });
});
