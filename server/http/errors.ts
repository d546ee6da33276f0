import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { CodedError, isErrorCode, type ErrorCode } from '@domain/errorCodes';
import type { ErrorBody } from '@domain/wire';

export class HttpError extends CodedError {
  constructor(
    readonly statusCode: number,
    code: ErrorCode,
    message: string,
  ) {
    super(code, message);
  }
}

export const forbidden = (): HttpError => new HttpError(403, 'forbidden', 'This account may not read or do that.');
export const notFound = (what: string): HttpError => new HttpError(404, 'not_found', `No such ${what}.`);

/** A refusal may quote its input, or list a fault for each of thousands of items. */
const MAX_MESSAGE_CHARACTERS = 300;

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

export function describeError(error: FastifyError | HttpError): ErrorBody & { status: number } {
  const status = error.statusCode ?? 500;
  if (error instanceof HttpError) return { status, code: error.code, message: error.message };
  if (status >= 500) return { status, code: 'server_error', message: 'The server could not do that. Try again.' };
  const fieldFault = error.validation?.[0]?.message;
  const code = isErrorCode(fieldFault) ? fieldFault : (CODES_BY_STATUS[status] ?? 'bad_request');
  return { status, code, message: error.message.slice(0, MAX_MESSAGE_CHARACTERS) };
}

export function answerError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, ...body } = describeError(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  void reply.status(status).type('application/json').send(body);
}

/** Every failure leaves as `{code, message}`. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
}
