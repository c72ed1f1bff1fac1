import { createContext, use } from 'react';
import type { ReminderService } from '../device/reminders';
import type { Services } from '../device/services';

export const ServicesContext = createContext<(Services & { reminders: ReminderService }) | null>(
  null,
);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('Services exist only inside App.');
  return services;
}
