import { AttemptManager } from '@core/attempt/AttemptManager';
import { createClock } from '@core/attempt/deadline';
import { createParticipantApi } from '@core/attempt/participantApi';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { fetchBody } from './api/client';
import type { DeviceServices } from './device/types';
import { SessionStore } from './SessionStore';

/** The objects that live as long as the app does. */
export interface AppServices {
  device: DeviceServices;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  attemptManager: AttemptManager;
}

export function createAppServices(device: DeviceServices): AppServices {
  const { storage, generateId } = device;
  return {
    device,
    // With networkMode "always", an offline request fails and shows Retry instead of pausing unseen.
    queryClient: new QueryClient({
      defaultOptions: { queries: { networkMode: 'always', refetchOnReconnect: true, retry: false } },
    }),
    sessionStore: new SessionStore(device),
    attemptManager: new AttemptManager({
      api: createParticipantApi(fetchBody, storage, generateId),
      storage,
      clock: createClock(globalThis),
      generateId,
    }),
  };
}

/** Restores stored state and follows the device's events. Returns a function that stops following them. */
export function startAppServices({
  device,
  queryClient,
  sessionStore,
  attemptManager,
}: AppServices): () => void {
  let isOnline = false;
  function checkSessionExpiry(): void {
    if (isOnline) void sessionStore.checkExpiry();
  }

  const unsubscribeFromSession = sessionStore.subscribe(() => queryClient.clear());
  const unsubscribeFromConnectivity = device.subscribeToConnectivity((isConnected) => {
    isOnline = isConnected;
    onlineManager.setOnline(isOnline);
    checkSessionExpiry();
    void attemptManager.resumeAttempts();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void attemptManager.resumeAttempts();
  });
  void sessionStore.restoreSession().then(checkSessionExpiry);

  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    attemptManager.pauseAttempts();
  };
}
