import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** When the app last came to the foreground, so that "due today" is right after a night asleep. */
export function useForegroundTime(): Date {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => focusManager.subscribe(() => setTime(new Date())), []);
  return time;
}
