import type {ErrorCode} from '../../common/schemas/errors';

/** Thrown to answer `{code, message}`. The message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
