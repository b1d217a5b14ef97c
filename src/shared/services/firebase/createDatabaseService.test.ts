import { FirebaseError, initializeApp } from 'firebase/app';
import {
  collection,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  queryEqual,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { buildAlert, NOW } from '../../../../tests/support/builders';
import { createDatabaseService } from './createDatabaseService';
import { HISTORY_PAGE_SIZE } from './getHistoryPage';

// The real SDK builds and validates each query. Only the functions that use the network are mocks.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(() => () => {}),
  getDocFromServer: jest.fn(),
  getDocsFromServer: jest.fn(),
}));

const firestore = getFirestore(initializeApp({ projectId: 'demo-beckon' }));
const database = createDatabaseService(firestore);
const observer = { onData: jest.fn(), onError: jest.fn() };

function buildDocument(id: string, fields: object) {
  return { id, ref: { path: `documents/${id}` }, metadata: {}, data: () => fields };
}

function buildAlertDocument(id: string, fields: object = {}) {
  return buildDocument(id, { ...buildAlert(), createdAt: Timestamp.fromMillis(NOW), ...fields });
}

function emitSnapshot(snapshot: object) {
  const [, , onNext] = (onSnapshot as jest.Mock).mock.lastCall;
  onNext(snapshot);
}

function emitQuerySnapshot(docs: object[], { changedDocs = docs, fromCache = false } = {}) {
  const changes = changedDocs.map((doc) => ({ type: 'modified', doc }));
  emitSnapshot({ docs, metadata: { fromCache }, docChanges: () => changes });
}

function getLastValue() {
  return observer.onData.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('watchOpenAlerts', () => {
  let unsubscribe: () => void;

  beforeEach(() => {
    unsubscribe = database.watchOpenAlerts('site-1', observer);
  });

  afterEach(() => unsubscribe());

  it('delivers alerts by priority, then age, with times in milliseconds', () => {
    emitQuerySnapshot([
      buildAlertDocument('standard', { priority: 2, createdAt: Timestamp.fromMillis(NOW - 2) }),
      buildAlertDocument('newer'),
      buildAlertDocument('older', { createdAt: Timestamp.fromMillis(NOW - 1) }),
    ]);

    expect(getLastValue()).toMatchObject([
      { id: 'older', createdAt: NOW - 1 },
      { id: 'newer' },
      { id: 'standard' },
    ]);
  });

  it('never delivers a fromCache snapshot', () => {
    emitQuerySnapshot([], { fromCache: true });

    expect(observer.onData).not.toHaveBeenCalled();
  });

  it('delivers a change from a fromCache snapshot once the server confirms it', () => {
    const documents = [buildAlertDocument('alert-1')];
    emitQuerySnapshot(documents, { fromCache: true });

    emitQuerySnapshot(documents, { changedDocs: [] });

    expect(getLastValue()).toEqual([buildAlert()]);
  });

  it('fails after 10 s of fromCache snapshots', () => {
    emitQuerySnapshot([], { fromCache: true });

    jest.advanceTimersByTime(10_000);

    expect(observer.onError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
  });

  it.each([
    ['a server snapshot', () => emitQuerySnapshot([])],
    ['unsubscribe', () => unsubscribe()],
  ])('cancels the fromCache timeout on %s', (_, cancelTimeout) => {
    emitQuerySnapshot([], { fromCache: true });

    cancelTimeout();
    jest.advanceTimersByTime(10_000);

    expect(observer.onError).not.toHaveBeenCalled();
  });

  it('keeps the identity of an unchanged alert', () => {
    const firstDocument = buildAlertDocument('alert-1');
    const secondDocument = buildAlertDocument('alert-2');
    emitQuerySnapshot([firstDocument]);
    const [firstAlert] = getLastValue();

    emitQuerySnapshot([firstDocument, secondDocument], { changedDocs: [secondDocument] });

    expect(getLastValue()).toHaveLength(2);
    expect(getLastValue()[0]).toBe(firstAlert);
  });

  it('delivers a malformed alert as urgent and site-wide, beside the valid ones', () => {
    emitQuerySnapshot([
      buildAlertDocument('alert-1'),
      buildDocument('malformed', { state: 'new', priority: 'high', zoneId: 7 }),
    ]);

    expect(getLastValue()).toMatchObject([
      buildAlert(),
      { id: 'malformed', priority: 1, zoneId: null },
    ]);
  });

  it('converts a listener error', () => {
    const [, , , onError] = (onSnapshot as jest.Mock).mock.lastCall;

    onError(new FirebaseError('permission-denied', 'Injected failure'));

    expect(observer.onError.mock.calls).toMatchObject([[{ code: 'permissionDenied' }]]);
  });
});

describe('other documents', () => {
  it.each(['fromCache', 'hasPendingWrites'])('are not delivered with %s', (flagName) => {
    database.watchSite('site-1', observer);

    emitSnapshot({ ...buildDocument('site-1', {}), metadata: { [flagName]: true } });

    expect(observer.onData).not.toHaveBeenCalled();
  });

  it('use the default for an invalid site setting', () => {
    database.watchSite('site-1', observer);

    emitSnapshot(buildDocument('site-1', { name: 'Willow Court', reminderIntervalSec: -1 }));

    expect(getLastValue()).toMatchObject({ name: 'Willow Court', reminderIntervalSec: 30 });
  });

  it('omit a malformed zone from the sorted zones', () => {
    database.watchZones('site-1', observer);

    emitQuerySnapshot([
      buildDocument('zone-10', { siteId: 'site-1', name: 'Floor 10' }),
      buildDocument('malformed', { siteId: 'site-1' }),
      buildDocument('zone-2', { siteId: 'site-1', name: 'Floor 2' }),
    ]);

    expect(getLastValue()).toMatchObject([{ name: 'Floor 2' }, { name: 'Floor 10' }]);
  });

  it('fail the listener of a malformed shift', () => {
    database.watchShift('shift-1', observer);

    emitSnapshot(buildDocument('shift-1', {}));

    expect(observer.onError.mock.calls).toMatchObject([[{ code: 'rejected' }]]);
  });

  it('reject the read of a malformed shift with a BackendError', async () => {
    (getDocFromServer as jest.Mock).mockResolvedValue(buildDocument('shift-1', {}));

    await expect(database.getShift('shift-1')).rejects.toMatchObject({ code: 'rejected' });
  });
});

describe('getHistoryPage', () => {
  const siteQuery = { siteId: 'site-1', zoneIds: null, startAt: NOW, cursor: null };

  function setDocuments(docs: object[]) {
    (getDocsFromServer as jest.Mock).mockResolvedValue({ docs });
  }

  function expectHistoryQuery(...extraConstraints: QueryConstraint[]) {
    const expectedQuery = query(
      collection(firestore, 'alerts'),
      where('siteId', '==', 'site-1'),
      where('state', '==', 'resolved'),
      where('createdAt', '>=', Timestamp.fromMillis(NOW)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(HISTORY_PAGE_SIZE),
      ...extraConstraints,
    );
    const [actualQuery] = (getDocsFromServer as jest.Mock).mock.lastCall;
    expect(queryEqual(actualQuery, expectedQuery)).toBe(true);
  }

  beforeEach(() => setDocuments([]));

  it("reads one page of the site's resolved alerts, newest first", async () => {
    await database.getHistoryPage(siteQuery);

    expectHistoryQuery();
  });

  it('filters by zone in the query', async () => {
    await database.getHistoryPage({ ...siteQuery, zoneIds: ['zone-a'] });

    expectHistoryQuery(where('zoneId', 'in', ['zone-a']));
  });

  it('filters more than 30 zones on the device', async () => {
    const zoneIds = Array.from({ length: 31 }, (_, index) => `zone-${index}`);
    setDocuments([
      buildAlertDocument('included', { zoneId: 'zone-30' }),
      buildAlertDocument('excluded'),
    ]);

    const page = await database.getHistoryPage({ ...siteQuery, zoneIds });

    expectHistoryQuery();
    expect(page.alerts).toMatchObject([{ id: 'included' }]);
  });

  it('returns an empty page for no zones', async () => {
    const page = await database.getHistoryPage({ ...siteQuery, zoneIds: [] });

    expect(page).toEqual({ alerts: [], nextCursor: null });
  });

  it('continues after the time and id of the cursor', async () => {
    await database.getHistoryPage({ ...siteQuery, cursor: { id: 'alert-9', createdAt: NOW + 5 } });

    expectHistoryQuery(startAfter(Timestamp.fromMillis(NOW + 5), 'alert-9'));
  });

  it.each([
    [{ id: `alert-${HISTORY_PAGE_SIZE - 1}`, createdAt: NOW }, HISTORY_PAGE_SIZE],
    [null, HISTORY_PAGE_SIZE - 1],
  ])('returns the cursor %j after %i alerts', async (expectedCursor, length) => {
    setDocuments(Array.from({ length }, (_, index) => buildAlertDocument(`alert-${index}`)));

    const page = await database.getHistoryPage(siteQuery);

    expect(page.nextCursor).toEqual(expectedCursor);
  });
});
