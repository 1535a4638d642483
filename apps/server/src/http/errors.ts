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
  readonly problem: Problem & Cause;

  constructor(problem: Omit<Problem, 'message'> & Cause & { message?: string }) {
    super(problem.message ?? words.say(`refusal.${problem.reason}`, problem.values));
    this.problem = { ...problem, message: this.message };
  }
}

export function billNotFound(): Refused {
  return new Refused({ status: 404, code: 'bill_not_found', reason: 'billNotFound' });
}

/** `problem` is in English: apps check what people type before they send it. */
export function badInput(field: string, problem: string): Refused {
  const values = { field, problem };
  return new Refused({ status: 400, code: 'invalid', field, reason: 'badInput', values });
}

/** Fastify's own messages can quote the URL or the body, so none is passed on. */
function refusalOf(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  if (error instanceof Outage)
    return new Refused({
      status: 503,
      code: 'unavailable',
      reason: 'unavailable',
      retryAfterSeconds: 2,
    });
  const [issue] = error.validation ?? [];
  if (issue) {
    const path = issue.instancePath.slice(1).replaceAll('/', '.');
    const { problem } = badInput(path || 'body', issue.message ?? 'Not valid');
    // A name or title that is refused has a cause of its own.
    return new Refused({ ...problem, ...(issue.params.params as Cause | undefined) });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const values = { kilobytes: BODY_LIMIT_BYTES / 1024 };
    return new Refused({
      status,
      code: 'too_large',
      field: 'body',
      reason: 'bodyTooLarge',
      values,
    });
  }
  if (status === 415)
    return new Refused({ ...badInput('Content-Type', 'Use application/json').problem, status });
  if (status >= 500) return new Refused({ status: 500, code: 'internal', reason: 'unexpected' });
  if (error.code?.startsWith('FST_ERR_CTP_')) return badInput('body', 'Not valid JSON');
  return new Refused({ status, code: 'invalid', reason: 'badRequest' });
}

/** Logs the error if it is the server's, sets the status and headers, and gives what to say. */
export function reportError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Omit<Problem, 'status' | 'retryAfterSeconds'> {
  const { status, retryAfterSeconds, ...body } = refusalOf(error).problem;
  if (status === 500 || status === 507 || error instanceof Outage)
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
