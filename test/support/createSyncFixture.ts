import type { Show } from '../../api/generated';
import { toDiaryShow } from '../../model/show';
import {
  createTestStore,
  type RequestHandler,
  type TestStore,
} from './createTestStore';
import { FakeShowsServer } from './FakeShowsServer';

export interface SyncFixture extends TestStore {
  server: FakeShowsServer;
  /** Replace handleRequest to inject a fault. */
  network: { handleRequest: RequestHandler };
  /** Returns every request so far except the pulls. */
  getWrites(): TestStore['requests'];
}

/** Creates a store and a fake server that both hold shows. */
export async function createSyncFixture(
  shows: Show[] = [],
): Promise<SyncFixture> {
  const server = new FakeShowsServer();
  shows.forEach(show => server.saveShow(show));
  const network: SyncFixture['network'] = {
    handleRequest: server.handleRequest,
  };
  const testStore = await createTestStore({
    shows: shows.map(show => toDiaryShow(show)),
    handleRequest: request => network.handleRequest(request),
  });
  const getWrites = (): TestStore['requests'] =>
    testStore.requests.filter(request => request.method !== 'GET');
  return { ...testStore, server, network, getWrites };
}
