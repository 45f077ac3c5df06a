import type {
  ApiPath,
  BodyOption,
  HttpMethod,
  Operation,
  PathOption,
  QueryParameters,
  SuccessBody,
} from '@/lib/api/operations';
import type { Session } from '@/lib/api/schema';

import type { DevServer } from './server';

/** A server and, unless the caller is anonymous, a session on it. */
export interface Caller {
  server: DevServer;
  session?: Session;
}

type RequestOptions<Op> = PathOption<Op> & BodyOption<Op> & { query?: QueryParameters<Op> };

interface UntypedOptions {
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls an operation of the OpenAPI file. Throws unless the response is a success. */
export function callApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  caller: Caller,
  method: Method,
  template: Path,
  options?: RequestOptions<Operation<Method, Path>>,
): Promise<SuccessBody<Operation<Method, Path>>>;
export function callApi(
  { server, session }: Caller,
  method: HttpMethod,
  template: string,
  options: unknown = {},
): Promise<unknown> {
  const { path = {}, query, body } = options as UntypedOptions;
  const pathname = template.replace(/\{(\w+)\}/g, (_, name: string) => String(path[name]));
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return server.sendRequest(method, pathname + search, body, session?.token);
}
