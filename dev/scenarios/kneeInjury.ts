import { addCalendarDays, toLocalDate } from '@/domain/calendar';
import type { Scenario } from './scenario';

export const addKneeInjury: Scenario = ({ services, stores }) => {
  stores.injuries.updateValue(injuries => [
    ...injuries,
    {
      id: services.createId(),
      area: 'knee',
      side: 'left',
      note: 'Sore at the bottom of a squat',
      startDate: addCalendarDays(toLocalDate(services.clock.getTime()), -1),
      status: 'active',
    },
  ]);
};
