import type { ErrorResponse } from '@airport/domain/api';
import { SECOND_MS } from '@airport/domain/time';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { HttpError } from '../errors';

function convertToHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, message } = error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(
      (issue) => `${issue.instancePath.slice(1) || 'body'}: ${issue.message}`,
    );
    return new HttpError(400, 'invalid_parameter', problems.join('; '));
  }
  if (statusCode >= 400 && statusCode < 500) return new HttpError(statusCode, 'invalid_request', message);

  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterMs } = convertToHttpError(error, request);
  const body: ErrorResponse = { error: { code, message } };
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  reply.code(statusCode).header('cache-control', 'no-store').send(body);
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  handleError(
    new HttpError(404, 'route_not_found', `No such route (method=${request.method})`),
    request,
    reply,
  );
}
