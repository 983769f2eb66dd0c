import type { ErrorRequestHandler, RequestHandler } from 'express';
import { prettifyError, ZodError } from 'zod';

import { Refusal } from '@/domain/errors';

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
  const status =
    error instanceof ZodError || error instanceof Refusal ? 400 : (error.status ?? 500);
  const message = error instanceof ZodError ? prettifyError(error) : error.message;
  if (status === 500) console.error(error);
  response.status(status).type('text').send(message);
};
