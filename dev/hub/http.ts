import type { ErrorRequestHandler, RequestHandler } from 'express';
import { prettifyError, ZodError } from 'zod';

import { serverCredential } from './fromServer';

/** Throw it from a route to answer with a status and a sentence. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const serverOnly: RequestHandler = (request, _response, next) => {
  if (request.get('Authorization') !== serverCredential()) {
    throw new HttpError(401, 'Only the server may do this.');
  }
  next();
};

export const answerErrors: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { status = 500, message } =
    error instanceof ZodError ? new HttpError(400, prettifyError(error)) : error;
  if (status === 500) console.error(error);
  response.status(status).type('text').send(message);
};
