/** A fault with a known cause, worded for the person or program that met it. */
export class Refusal extends Error {
  constructor(code, message, { status = 400, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { code, status, retryAfterSeconds });
  }
}

// The codes are part of the API: clients may branch on them, so they never change.
export const invalidInput = (message) => new Refusal('invalid_input', message);
export const notFound = (message) => new Refusal('not_found', message, { status: 404 });
export const forbidden = (message) => new Refusal('forbidden', message, { status: 403 });

export const unauthorized = (tokenKind) =>
  new Refusal(
    'unauthorized',
    `This needs a valid ${tokenKind} token as "Authorization: Bearer …"`,
    {
      status: 401,
    },
  );

export const sessionEnded = () =>
  new Refusal('unauthorized', 'Your session has ended. Sign in again.', { status: 401 });

export const invalidCredentials = () =>
  new Refusal('invalid_credentials', 'Invalid credentials', { status: 401 });

// 403, because a 401 would sign the user out.
export const wrongPassword = () =>
  new Refusal('wrong_password', 'The current password is not right', { status: 403 });

export const machineNotRecognised = () =>
  new Refusal('not_recognised', 'Machine ID or code not recognised', { status: 404 });

export const alreadyClaimed = (message) => new Refusal('already_claimed', message, { status: 409 });

const inMinutes = (seconds) => (seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`);

export const rateLimited = (retryAfterSeconds, reason = 'Too many attempts') =>
  new Refusal('rate_limited', `${reason}. Try again in ${inMinutes(retryAfterSeconds)}.`, {
    status: 429,
    retryAfterSeconds,
  });

export const unavailable = (reason, cause) =>
  new Refusal('unavailable', `${reason}. Try again shortly.`, {
    status: 503,
    retryAfterSeconds: 5,
    cause,
  });
