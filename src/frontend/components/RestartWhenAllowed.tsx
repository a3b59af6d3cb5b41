import {useEffect, useRef, type ReactNode} from 'react';
import {useClient} from '../contexts/ClientContext';
import {useLocationAccess} from '../hooks/useLocationAccess';
import {isObstacle} from '../tracking/locationSource';

/** Losing location ends the device's watch, and getting it back does not restart it. */
export function RestartWhenAllowed(): ReactNode {
  const {recorder} = useClient();
  const isBlocked = isObstacle(useLocationAccess());
  const wasBlocked = useRef(isBlocked);
  useEffect(() => {
    if (wasBlocked.current && !isBlocked) void recorder.resume();
    wasBlocked.current = isBlocked;
  }, [isBlocked, recorder]);
  return null;
}
