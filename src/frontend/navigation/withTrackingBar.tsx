import type {ReactElement} from 'react';
import {TrackingBar} from '../components/TrackingBar';

/** A screen layout that puts the way back to a running search under the header. */
export function withTrackingBar({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      <TrackingBar />
      {children}
    </>
  );
}
