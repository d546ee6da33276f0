import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SECOND_MS } from '@domain/time/instants';
import type { ServerContext } from '../context';
import { derive } from './secrets';
import { SESSION_LIFE_MS } from './sessions';

export interface RefreshCookie {
  read(request: FastifyRequest): string | undefined;
  write(reply: FastifyReply, token: string): void;
  clear(reply: FastifyReply): void;
}

export function refreshCookie(context: ServerContext): RefreshCookie {
  // Browsers share cookies between ports, so two companies on one host (the demo and a real one) need two names.
  const name = `refresh_${derive(context, 'cookie').slice(0, 8)}`;

  function options({ protocol, headers }: FastifyRequest): CookieSerializeOptions {
    const secure = protocol === 'https' || (headers.origin ?? context.publicUrl).startsWith('https:');
    return { httpOnly: true, sameSite: 'strict', path: '/auth', secure };
  }

  return {
    read: (request) => request.cookies[name],
    write: (reply, token) =>
      void reply.setCookie(name, token, { ...options(reply.request), maxAge: SESSION_LIFE_MS / SECOND_MS }),
    clear: (reply) => void reply.clearCookie(name, options(reply.request)),
  };
}
