import { createContext, use, type ReactNode } from 'react';

import type { BackendServices } from './backendServices';
import type { DeviceServices } from './deviceServices';

/** Every outside capability. An entry point creates them and hands them to `App`. */
export type Services = DeviceServices & BackendServices;

const ServicesContext = createContext<Services | undefined>(undefined);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
