import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { describeError } from '../describeError';

const RETRY_AFTER_SECONDS = 30;

export function sendUnavailable(reply: FastifyReply, message: string): void {
  reply
    .code(503)
    .headers({ 'cache-control': 'no-store', 'retry-after': RETRY_AFTER_SECONDS })
    .send({ message });
}

export function handleError(
  error: FastifyError | ZodError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    const parameter = String(issue?.path[0] ?? 'body');
    reply.code(400).send({ message: `Invalid ${parameter}: ${issue?.message}`, parameter });
    return;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    reply.code(error.statusCode).send({ message: error.message });
    return;
  }
  request.log.error({ reason: describeError(error) }, 'Request failed');
  sendUnavailable(reply, 'The service is temporarily unavailable');
}
