import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../services/api-client';
import { openBulkStorage } from '../services/bulk-storage';
import { openWebSocket, SERVER_URL } from '../services/server';
import { adaptSocket } from '../services/socket';
import { systemClock, type Identity } from '../sync/ports';
import { Workspace } from '../sync/workspace';

/** A workspace on this device's storage, network and clock. */
export function deviceWorkspace({ userId, householdId }: Identity, token: string): Workspace {
  return new Workspace(
    { userId, householdId },
    {
      storage: AsyncStorage,
      bulkStorage: openBulkStorage(),
      api: createApiClient(SERVER_URL, token),
      openSocket: (events) => adaptSocket(openWebSocket(token), events),
      clock: systemClock,
      newId: randomUUID,
    },
  );
}
