import { pinoHttp } from 'pino-http';

// The route pattern replaces the URL: paths, queries, headers and bodies can hold personal data.
function describeRequest(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    errorCode: response.locals.errorCode,
    userId: response.locals.userId,
    responseTimeMs: responseTime,
  };
}

/** Logs one line for each request, and sets `request.log`. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, fields) =>
      describeRequest(request, response, fields),
  });
}
