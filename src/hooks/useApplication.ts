import { createContext, useContext } from 'react';
import type { Application } from '@/application/application';

export const ApplicationContext = createContext<Application | undefined>(undefined);

export function useApplication(): Application {
  const application = useContext(ApplicationContext);
  if (!application) {
    throw new Error('useApplication must be called inside an ApplicationContext');
  }
  return application;
}
