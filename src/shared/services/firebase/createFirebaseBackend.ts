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
import { hasErrorCode, type AuthService, type Backend, type ConnectionService } from '../backend';
import { awaitRequest } from './awaitRequest';
import { createDatabaseService } from './createDatabaseService';
import type { FirebaseClients } from './initializeFirebase';
import { createParser, watchDocument } from './snapshots';

/** These replace an invalid token, so they must not depend on its refresh. */
const UNAUTHENTICATED_CALLABLES: CallableName[] = [
  'registerDevice',
  'signInDevice',
  'signInWithPin',
];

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
    // Both wait for Auth to initialize, which takes 30 s or more on an unresponsive network.
    disableNetwork: () => awaitRequest('disableNetwork', disableNetwork(firestore)),
    enableNetwork: () => awaitRequest('enableNetwork', enableNetwork(firestore)),
  };
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth, firestore, functions, serverUrl } = clients;

  async function sendCall<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const callable = httpsCallableFromURL<ApiRequest<Name>, ApiResponse<Name>>(
      functions,
      `${serverUrl}/${name}`,
    );
    // The SDK would send the request after a slow token refresh, even once the call has timed out.
    await awaitRequest('getIdToken', getIdToken(auth)).catch((error: unknown) => {
      if (hasErrorCode(error, 'unreachable') || !UNAUTHENTICATED_CALLABLES.includes(name)) {
        throw error;
      }
    });
    const result = await callable(request);
    return result.data;
  }

  return {
    serverUrl,
    callFunction: (name, request) => awaitRequest(name, sendCall(name, request)),
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    connection: createConnectionService(firestore),
  };
}
