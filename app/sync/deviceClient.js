import AsyncStorage from '@react-native-async-storage/async-storage';
import openEventStream from '../api/eventStream';
import { defineBackgroundSync, scheduleBackgroundSync } from '../platform/backgroundTask';
import exclusive from '../platform/exclusive';
import giveWay from '../platform/giveWay';
import { streamingFetch, watchNetwork } from '../platform/network';
import gateway from '../platform/notificationGateway';
import tokenStore, { endedSessions, installation } from '../platform/tokenStore';
import createClient from './createClient';
import syncInBackground from './syncInBackground';

export const deviceServices = {
  storage: AsyncStorage,
  tokenStore,
  endedSessions,
  installation,
  gateway,
  exclusive,
  giveWay,
  watchNetwork,
  scheduleBackgroundSync,
  openEvents: (options) => openEventStream({ ...options, fetch: streamingFetch }),
};

/** The screens and the background task share one client, so their syncs take turns. */
export const deviceClient = createClient(deviceServices);

// The system starts the task without drawing anything, so it is defined on import.
defineBackgroundSync(() => syncInBackground(deviceClient));
