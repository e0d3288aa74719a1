import type { RequestHandler } from 'express';
import type { AppContext } from '../context';
import { UnauthenticatedError } from '../core/errors';
import { findAuthByToken } from '../services/auth/sessions';

/** Sets `response.locals.auth` from the bearer token. */
export function createAuthenticator(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const auth = token ? await findAuthByToken(context, token) : null;
    if (!auth) throw new UnauthenticatedError();
    response.locals.auth = auth;
    next();
  };
}
