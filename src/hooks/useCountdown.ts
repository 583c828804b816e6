import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds`, starting at mount and again after `restart`. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  // Derived from the clock, because timers pause while the user is in their mail app.
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart() {
    const time = Date.now();
    setStartTime(time);
    setNow(time);
  }

  return { remainingSeconds, restart };
}
