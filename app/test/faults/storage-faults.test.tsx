import { screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { openDatabase } from '../../src/database/open-database';
import { saveCachedResponse } from '../../src/database/response-cache-repository';
import { buildBoard } from '../fakes/fake-api-client';
import type { FakeDevice } from '../fakes/fake-device';
import { getRowLabels, pullToRefresh, renderBoard } from '../flights/board-actions';
import { getAddField, renderPackingList, submitDraft } from '../packing/packing-actions';
import { advanceTime, openTab, renderApp } from '../render-app';

/** SQLite then fails with SQLITE_FULL on every write that needs another page. */
function fillDisk({ sqlDatabase }: FakeDevice) {
  sqlDatabase.run('vacuum; pragma max_page_count = 1');
}

async function cacheLookups(device: FakeDevice, lookupCount: number) {
  const database = await openDatabase(device.services.sqlite);
  await advanceTime(1000);
  for (let index = 0; index < lookupCount; index++) saveCachedResponse(database, `lookup/${index}`, {});
}

function readColumn({ sqlDatabase }: FakeDevice, source: string) {
  return sqlDatabase.exec(source)[0]?.values.flat();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('treats a cached board of the wrong shape as absent while offline', async () => {
  const { device, restartApp, setOnline } = await renderBoard([buildFlight()]);
  device.sqlDatabase.run(`update cached_responses set body = '{"flights":[{"id":1}]}'`);
  await setOnline(false);

  await restartApp();
  await openTab('Flights');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

describe('a full disk', () => {
  it('does not hide a board that cannot be cached', async () => {
    const { apiClient, device } = await renderBoard([]);
    fillDisk(device);
    apiClient.flights.getBoard.mockResolvedValue(buildBoard([buildFlight({ callsign: 'A'.repeat(10_000) })]));

    await pullToRefresh();

    expect(console.warn).toHaveBeenCalledWith(
      'Response could not be cached (cacheKey=board)',
      expect.anything(),
    );
    expect(getRowLabels()).toHaveLength(1);
  });

  it('keeps the packing items that could not be saved in their field', async () => {
    const draftText = Array.from({ length: 100 }, (_value, index) => `Sunscreen ${index}`).join('\n');
    const { device, services } = await renderPackingList(['Hat']);
    fillDisk(device);

    await submitDraft(draftText);

    expect(services.dialogs.showAlert).toHaveBeenCalledWith('Couldn’t save', expect.any(String));
    expect(getAddField()).toHaveDisplayValue(draftText);
  });
});

describe('the response cache limit', () => {
  it('never evicts the board or the rates', async () => {
    const { device } = await renderApp();

    await cacheLookups(device, 201);

    expect(
      readColumn(
        device,
        `select cache_key from cached_responses where cache_key not like 'lookup/%' order by 1`,
      ),
    ).toEqual(['board', 'rates']);
  });

  it('keeps 200 other responses', async () => {
    const { device } = await renderApp();

    await cacheLookups(device, 201);

    expect(
      readColumn(device, `select count(*) from cached_responses where cache_key like 'lookup/%'`),
    ).toEqual([200]);
  });
});
