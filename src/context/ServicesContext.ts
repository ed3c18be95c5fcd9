import { createContext, use, useSyncExternalStore } from 'react';

import type { AppServices } from '@/services/appServices';
import type { DeviceServices } from '@/services/device/types';
import type { SessionState } from '@/services/SessionStore';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}

export function useSessionState(): SessionState {
  const { sessionStore } = useServices();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getState);
}
