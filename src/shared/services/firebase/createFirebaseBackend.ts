import { signInWithCustomToken, signOut, type Auth, type IdTokenResult } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import { httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';

import type { ApiRequest, CallableName } from '../../../../domain/api/requests';
import type { ApiResponse } from '../../../../domain/api/responses';
import { tokenClaimsSchema } from '../../../../domain/schemas/device';
import type { AuthService, Backend, ConnectionService } from '../backend';
import { awaitRequest } from './awaitRequest';
import { createDatabaseService } from './createDatabaseService';
import type { FirebaseClients } from './initializeFirebase';
import { createParser, watchDocument } from './snapshots';

const lastSeenAtSchema = z
  .object({ lastSeenAt: z.number().nullish() })
  .transform((presence) => presence.lastSeenAt ?? null);

/** Refreshes the token when it has expired. */
async function getIdToken(auth: Auth): Promise<IdTokenResult | undefined> {
  await auth.authStateReady();
  return auth.currentUser?.getIdTokenResult();
}

function createAuthService(auth: Auth): AuthService {
  return {
    getClaims: async () => {
      const token = await awaitRequest('getIdToken', getIdToken(auth));
      return tokenClaimsSchema.safeParse(token?.claims).data ?? null;
    },
    signIn: async (customToken) => {
      await awaitRequest('signIn', signInWithCustomToken(auth, customToken));
    },
    signOut: () => awaitRequest('signOut', signOut(auth)),
  };
}

function createConnectionService(firestore: Firestore): ConnectionService {
  return {
    writePresence: (siteId, deviceId) =>
      awaitRequest(
        'writePresence',
        setDoc(doc(firestore, 'presence', deviceId), { siteId, lastSeenAt: serverTimestamp() }),
      ),
    watchPresence: (deviceId, observer) =>
      watchDocument(doc(firestore, 'presence', deviceId), createParser(lastSeenAtSchema), observer),
    disableNetwork: () => disableNetwork(firestore),
    enableNetwork: () => enableNetwork(firestore),
  };
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth, firestore, functions, serverUrl } = clients;

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const callable = httpsCallableFromURL<ApiRequest<Name>, ApiResponse<Name>>(
      functions,
      `${serverUrl}/${name}`,
    );
    // The SDK would send the request after a slow token refresh, even once the call has timed out.
    await awaitRequest('getIdToken', getIdToken(auth));
    const result = await awaitRequest(name, callable(request));
    return result.data;
  }

  return {
    serverUrl,
    callFunction,
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    connection: createConnectionService(firestore),
  };
}
