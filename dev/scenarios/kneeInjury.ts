import { addCalendarDays } from '@/domain/calendar';
import { getToday } from '@/services/clock';
import type { Scenario } from './scenario';

export const addKneeInjury: Scenario = ({ services, stores }) => {
  stores.injuries.updateValue(injuries => [
    ...injuries,
    {
      id: services.createId(),
      area: 'knee',
      side: 'left',
      note: 'Sore at the bottom of a squat',
      startDate: addCalendarDays(getToday(services.clock), -1),
      status: 'active',
    },
  ]);
};
