import { type Request, type Response, Router } from 'express';
import type { IncomingHttpHeaders } from 'node:http';

import type {
  ApiPath,
  BodyOption,
  HttpMethod,
  Operation,
  PathOption,
  QueryParameters,
  SuccessBody,
} from '@/lib/api/operations';
import type { ErrorCode, User } from '@/lib/api/schema';

import { ErrorResponse } from './errors';
import { createRecords } from './records';
import { findSession } from './sessions';

const PUBLIC_PATHS = /^\/(healthz|confirm|invite|auth\/(login|code|invite))/;

type RouteRequest<Op> = PathOption<Op> &
  BodyOption<Op> & {
    query: { [Name in keyof QueryParameters<Op>]?: string };
    headers: IncomingHttpHeaders;
    /** The session's user. A public route has none. */
    user: User;
  };

type RouteHandler<Op> = (request: RouteRequest<Op>) => SuccessBody<Op> | Promise<SuccessBody<Op>>;
type UntypedHandler = (request: never) => unknown;

export const apiRouter = Router();

const mountedRoutes = new Set<string>();
const defaultHandlers = new Map<string, UntypedHandler>();
const overrides = createRecords<{ route: string; handler: UntypedHandler; isActive: boolean }>();
const requestLog = createRecords<{ route: string; request: unknown }>();

async function handleRequest(
  route: string,
  { path, params, query, body, headers }: Request,
  response: Response,
) {
  try {
    const user = PUBLIC_PATHS.test(path) ? undefined : findSession(headers.authorization).user;
    const request = { path: { ...params }, query: { ...query }, body, headers, user };
    requestLog.push({ route, request });
    const result = await getHandler(route)(request as never);
    response.status(result === undefined ? 204 : 200).json(result);
  } catch (error) {
    if (!(error instanceof ErrorResponse)) throw error;
    response.status(error.status).json(error.body);
  }
}

function getHandler(route: string) {
  const override = overrides.findLast((entry) => entry.route === route && entry.isActive);
  const handler = override?.handler ?? defaultHandlers.get(route);
  if (!handler) throw new ErrorResponse('internal', { message: `${route} has no handler` });
  return handler;
}

function mountRoute(method: HttpMethod, path: string) {
  const route = `${method} ${path}`;
  if (!mountedRoutes.has(route)) {
    mountedRoutes.add(route);
    apiRouter[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) =>
      handleRequest(route, request, response),
    );
  }
  return route;
}

function addOverride(route: string, handler: UntypedHandler) {
  const override = { route, handler, isActive: true };
  overrides.push(override);
  return () => {
    override.isActive = false;
  };
}

/** Declares a route's behavior for all tests. Call it from a file in `routes/`. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handler: NoInfer<RouteHandler<Operation<Method, Path>>>,
) {
  defaultHandlers.set(mountRoute(method, path), handler);
}

/** Replaces a route for the current test. Returns a function that restores it sooner. */
export function overrideRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handler: NoInfer<RouteHandler<Operation<Method, Path>>>,
) {
  return addOverride(mountRoute(method, path), handler);
}

/** Makes a route answer with an error. Returns a function that restores it. */
export function failRoute<Method extends HttpMethod>(
  method: Method,
  path: ApiPath<Method>,
  code: ErrorCode = 'internal',
  details?: object,
) {
  return addOverride(mountRoute(method, path), () => {
    throw new ErrorResponse(code, details);
  });
}

/** Withholds a route's responses. Returns a function that sends them and restores the route. */
export function hangRoute<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
  const route = mountRoute(method, path);
  const resumeCallbacks: (() => void)[] = [];
  const restoreRoute = addOverride(route, async (request) => {
    await new Promise<void>((resume) => resumeCallbacks.push(resume));
    return getHandler(route)(request);
  });
  return () => {
    restoreRoute();
    resumeCallbacks.forEach((resume) => resume());
  };
}

/** Returns the requests that a route has received in the current test, oldest first. */
export function getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
) {
  return requestLog
    .filter(({ route }) => route === `${method} ${path}`)
    .map(({ request }) => request as RouteRequest<Operation<Method, Path>>);
}
