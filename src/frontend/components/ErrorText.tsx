import type {ReactNode} from 'react';
import {Text} from './Text';

/** Why an action failed, shown beside its button. Nothing while there is no error. */
export function ErrorText({
  error,
}: {
  error?: {message?: string} | null;
}): ReactNode {
  return error ? (
    <Text role="alert" color="danger" centered>
      {error.message}
    </Text>
  ) : null;
}
