import { ApiError } from '../errors.js';
import { verifyAccessToken } from '../services/tokenService.js';

/** Requires a valid bearer token, and stores its user's id in `response.locals.userId`. */
export function authenticate(context) {
  return async (request, response, next) => {
    const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const userId = accessToken && (await verifyAccessToken(context, accessToken));
    if (!userId) {
      throw new ApiError('UNAUTHORIZED', 'The access token is missing, expired or revoked');
    }
    response.locals.userId = userId;
    next();
  };
}
