import { createWords, type Reason, type Values } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Outage } from '../db/outage';

export const BODY_LIMIT_BYTES = 256 * 1024;

export interface Problem {
  status: number;
  code: string;
  message: string;
  reason?: Reason;
  values?: Values;
  field?: string;
  claimedBy?: string;
  retryAfterSeconds?: number;
}

/** Why something is refused. */
export interface Cause {
  reason: Reason;
  values?: Values;
}

const words = createWords(english, 'en');

/** A refusal. Its message is its reason, in English. */
export class Refused extends Error {
  readonly problem: Problem;

  constructor(problem: Problem | (Omit<Problem, 'message'> & Cause)) {
    super(
      'message' in problem
        ? problem.message
        : words.say(`refusal.${problem.reason}`, problem.values),
    );
    this.problem = { ...problem, message: this.message };
  }
}

export function billNotFound(): Refused {
  return new Refused({ status: 404, code: 'bill_not_found', message: 'Bill not found' });
}

export function badInput(field: string, reason: string): Refused {
  return new Refused({ status: 400, code: 'invalid', field, message: `${field}: ${reason}` });
}

export function signInRequired(message = 'Sign in to continue'): Refused {
  return new Refused({ status: 401, code: 'unauthorized', message });
}

const UNAVAILABLE: Problem = {
  status: 503,
  code: 'unavailable',
  message: 'The server can’t save or load bills right now. Try again in a moment.',
  retryAfterSeconds: 2,
};

/** Fastify's own messages can quote the URL or the body, so none is passed on. */
function problemOf(error: FastifyError): Problem {
  if (error instanceof Refused) return error.problem;
  if (error instanceof Outage) return UNAVAILABLE;
  const [issue] = error.validation ?? [];
  if (issue) {
    const path = issue.instancePath.slice(1).replaceAll('/', '.');
    return badInput(path || 'body', issue.message ?? 'Not valid').problem;
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `A request can hold at most ${BODY_LIMIT_BYTES / 1024} kB`;
    return { status, code: 'too_large', field: 'body', message };
  }
  if (status === 415)
    return { ...badInput('Content-Type', 'Use application/json').problem, status };
  if (status >= 500) {
    return { status: 500, code: 'internal', message: 'Something went wrong. Try again.' };
  }
  if (error.code?.startsWith('FST_ERR_CTP_')) return badInput('body', 'Not valid JSON').problem;
  return { status, code: 'invalid', message: 'This address or request is not valid' };
}

/** Logs the error if it is the server's, sets the status and headers, and gives what to say. */
export function reportError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Omit<Problem, 'status' | 'retryAfterSeconds'> {
  const { status, retryAfterSeconds, ...body } = problemOf(error);
  if (status === 500 || error instanceof Outage)
    request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status);
  return body;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  void reply.type('application/json').send(reportError(error, request, reply));
}
