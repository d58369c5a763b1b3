import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import type { CallableOutput } from '@/domain/callables';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time';
import { BackendError } from '@/firebase/backendError';
import { createDeferred } from '@/test/app/createDeferred';
import { pressButton, pressControl } from '@/test/app/interactions';
import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

type Page = CallableOutput<'exportReadings'>;

const TOTAL_RETRY_DELAY_MS = 13 * SECOND_MS;

const FIRST_PAGE = {
  csv: '\uFEFFgreenhouse\r\nเมลอน\r\n',
  nextCursor: 'page-2',
  rowCount: 1,
  completedFraction: 0.5,
};
const LAST_PAGE = { csv: 'Melon\r\n', nextCursor: null, rowCount: 1, completedFraction: 1 };

async function renderExport(
  getLastPage = async (): Promise<Page> => LAST_PAGE,
  options: RenderAppOptions = {},
) {
  const app = await renderApp('/export?greenhouseId=melon-house', { role: 'manager', ...options });
  app.backend.setCallHandler('exportReadings', ({ cursor }) =>
    cursor ? getLastPage() : FIRST_PAGE,
  );
  return app;
}

function listFileNames(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

function readSharedFile() {
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  return Buffer.from(new File(uri).bytesSync()).toString();
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('Export form', () => {
  it('requests 24 hours of the six sensor metrics of the linked greenhouse', async () => {
    const greenhouses = [
      buildGreenhouse({ id: 'first', createdAt: 0 }),
      buildGreenhouse({ createdAt: NOW }),
    ];
    const app = await renderExport(undefined, { documents: { greenhouses } });

    await pressButton('Export CSV');

    expect(app.backend.listCallInputs('exportReadings')[0]).toMatchObject({
      greenhouseId: 'melon-house',
      startTime: '2027-01-10T05:00:00.000Z',
      endTime: '2027-01-11T05:05:00.000Z',
      metrics: [
        'airTempC',
        'airHumidityPct',
        'soilMoisturePct',
        'soilPh',
        'soilEcMsCm',
        'lightLux',
      ],
    });
  });

  it('requires a metric', async () => {
    await renderExport();

    for (const name of ['Air temp', 'Humidity', 'Light', 'Soil moisture', 'Soil pH', 'Soil EC']) {
      await pressControl('checkbox', name);
    }

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one metric.');
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('hides the last result when the range changes', async () => {
    await renderExport();
    await pressButton('Export CSV');
    const result = screen.getByText('Exported 2 readings');

    await pressControl('radio', '7 d');

    expect(result).not.toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const app = await renderExport();

    await app.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('is not shown to an Operator', async () => {
    await renderExport(undefined, { role: 'operator' });

    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });
});

describe('a complete export', () => {
  it('shares the pages as one UTF-8 file that starts with the byte order mark', async () => {
    await renderExport();

    await pressButton('Export CSV');

    expect(readSharedFile()).toBe('\uFEFFgreenhouse\r\nเมลอน\r\nMelon\r\n');
  });

  it('names the file with Gregorian dates in the Thai interface', async () => {
    await renderExport(undefined, { locale: 'th' });

    await pressButton('ส่งออก CSV');

    expect(listFileNames()).toEqual(['Melon-House_2027-01-10_2027-01-11.csv']);
  });

  describe('with one failed page', () => {
    async function exportWithRetry() {
      const getLastPage = jest
        .fn()
        .mockRejectedValueOnce(new BackendError('serverUnavailable'))
        .mockResolvedValue(LAST_PAGE);
      const app = await renderExport(getLastPage);
      await pressButton('Export CSV');
      await advanceTime(SECOND_MS);
      return app;
    }

    it('repeats the same request', async () => {
      const app = await exportWithRetry();

      const [, failedInput, repeatedInput] = app.backend.listCallInputs('exportReadings');
      expect(repeatedInput).toEqual(failedInput);
    });

    it('writes that page once', async () => {
      await exportWithRetry();

      expect(readSharedFile()).toBe('\uFEFFgreenhouse\r\nเมลอน\r\nMelon\r\n');
    });
  });

  it('can be shared again without a second export after the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity found'));
    const app = await renderExport();
    await pressButton('Export CSV');

    await pressButton('Share again');

    expect(shareAsync).toHaveBeenCalledTimes(2);
    expect(app.backend.listCallInputs('exportReadings')).toMatchObject([
      { cursor: null },
      { cursor: 'page-2' },
    ]);
  });

  it.each([
    ['keeps a file from an hour ago', HOUR_MS, 2],
    ['deletes a file from two days ago', 2 * DAY_MS, 1],
  ])('%s', async (_description, ageMs, expectedFileCount) => {
    await renderExport();
    await pressButton('Export CSV');
    await suspendApp(ageMs);

    await pressButton('Export CSV');

    expect(listFileNames()).toHaveLength(expectedFileCount);
  });
});

describe('an incomplete export', () => {
  it('shows its progress', async () => {
    await renderExport(() => createDeferred<Page>().promise);

    await pressButton('Export CSV');

    expect(
      screen.getByRole('progressbar', { name: 'Preparing the file' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['opening another screen', () => act(async () => router.push('/compare'))],
    ['closing the screen', () => act(async () => router.replace('/compare'))],
  ])('leaves no file after %s', async (_description, interruptExport) => {
    const lastPage = createDeferred<Page>();
    await renderExport(() => lastPage.promise);
    await pressButton('Export CSV');

    await interruptExport();
    await act(async () => lastPage.resolve(LAST_PAGE));

    expect(listFileNames()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['serverUnavailable', /server is not answering/],
    ['permissionDenied', /Access was refused/],
  ] as const)('reports %s', async (reason, expectedMessage) => {
    await renderExport(() => Promise.reject(new BackendError(reason)));

    await pressButton('Export CSV');
    await advanceTime(TOTAL_RETRY_DELAY_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each(['serverUnavailable', 'permissionDenied'] as const)(
    'leaves no file after %s',
    async (reason) => {
      await renderExport(() => Promise.reject(new BackendError(reason)));

      await pressButton('Export CSV');
      await advanceTime(TOTAL_RETRY_DELAY_MS);

      expect(listFileNames()).toEqual([]);
    },
  );

  it('reports the failure when its greenhouse is deleted', async () => {
    const lastPage = createDeferred<Page>();
    const greenhouses = [buildGreenhouse(), buildGreenhouse({ id: 'other' })];
    const app = await renderExport(() => lastPage.promise, { documents: { greenhouses } });
    await pressButton('Export CSV');
    await app.deleteDocument('greenhouses', 'melon-house');

    await act(async () => lastPage.reject(new BackendError('notFound')));

    expect(screen.getByText('The export failed. No file was saved.')).toBeVisible();
  });

  it('reports a full disk', async () => {
    await renderExport();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await pressButton('Export CSV');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free some space/);
  });

  it('leaves no file on a full disk', async () => {
    await renderExport();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await pressButton('Export CSV');

    expect(listFileNames()).toEqual([]);
  });

  it('reports an empty range', async () => {
    const app = await renderExport();
    app.backend.setCallResult('exportReadings', { ...LAST_PAGE, rowCount: 0 });

    await pressButton('Export CSV');

    expect(screen.getByText('No readings in this period')).toBeVisible();
  });

  it('leaves no file for an empty range', async () => {
    const app = await renderExport();
    app.backend.setCallResult('exportReadings', { ...LAST_PAGE, rowCount: 0 });

    await pressButton('Export CSV');

    expect(listFileNames()).toEqual([]);
  });
});
