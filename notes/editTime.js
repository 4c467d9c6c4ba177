import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "9:38 AM", "Yesterday", "Monday", "Dec 28", "Dec 28, 2025" */
export const formatEditTime = (time, now = Date.now()) => {
  const days = differenceInCalendarDays(now, time);
  if (days === 0) return format(time, 'p');
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return format(time, 'EEEE');
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
};
