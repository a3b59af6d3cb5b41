import {useEffect, useState} from 'react';
import {SECOND_MS} from '../../common/time';
import {useClient} from '../contexts/ClientContext';

/** The server's time, read again every `everyMs`. */
export function useNow(everyMs = 30 * SECOND_MS): number {
  const {clock} = useClient();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
