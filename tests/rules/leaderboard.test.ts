import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import {
  getAllowedClients,
  OTHER_SITE_ID,
  seedDocument,
  setUpRulesTests,
  SITE_ID,
} from './rulesFixture';

setUpRulesTests();

beforeAll(async () => {
  await seedDocument('leaderboard/entry-1', { siteId: SITE_ID, displayName: 'Maya Okafor' });
  await seedDocument(`sites/${OTHER_SITE_ID}`, { leaderboardEnabled: true });
});

function queryLeaderboard(firestore) {
  return getDocsFromServer(
    query(collection(firestore, 'leaderboard'), where('siteId', '==', SITE_ID)),
  );
}

describe('leaderboard', () => {
  it('lets only a display of the site read it while leaderboardEnabled is true', async () => {
    await seedDocument(`sites/${SITE_ID}`, { leaderboardEnabled: true });

    expect(await getAllowedClients(queryLeaderboard)).toEqual(['display']);
  });

  it('lets no client read it while leaderboardEnabled is false', async () => {
    await seedDocument(`sites/${SITE_ID}`, { leaderboardEnabled: false });

    expect(await getAllowedClients(queryLeaderboard)).toEqual([]);
  });

  it('lets no client read it while leaderboardEnabled is missing', async () => {
    await seedDocument(`sites/${SITE_ID}`, { name: 'Willow Court' });

    expect(await getAllowedClients(queryLeaderboard)).toEqual([]);
  });
});
