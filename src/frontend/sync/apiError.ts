const UNREACHABLE = 'The server cannot be reached. Check your connection.';

/** Sign in again, try again, slow down: none of them judges the request itself. */
const PASSING_STATUSES = [401, 408, 429];

type Failure = {
  code: string;
  message: string;
  status?: number;
  retryAfterMs?: number;
};

/** How every call to the server fails. The message is fit to show to a user. */
export class ApiError extends Error {
  readonly code: string;
  /** Undefined unless our own server answered. */
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor({code, message, status, retryAfterMs}: Failure) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  static unreachable(retryAfterMs?: number): ApiError {
    return new ApiError({code: 'offline', message: UNREACHABLE, retryAfterMs});
  }

  /** Anything thrown on the way to an answer, such as a reply that cannot be read. */
  static from(error: unknown): ApiError {
    return error instanceof ApiError ? error : ApiError.unreachable();
  }

  /** Silence, or an answer from something in between, such as a Wi-Fi login page. */
  get isOffline(): boolean {
    return this.status === undefined;
  }

  /** The server has turned this very request down, and would do so again. */
  get isRefusal(): boolean {
    const {status = 0} = this;
    return status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
  }
}
