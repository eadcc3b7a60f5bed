/** An error whose `body` is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: { error: string; message: string; field?: string },
  ) {
    super(body.message);
  }
}

export function createFieldError(field: string, reason: string): HttpError {
  return new HttpError(400, { error: 'invalid_request', message: `${field}: ${reason}`, field });
}
