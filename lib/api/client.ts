import { http } from './http';
import type {
  ApiPath,
  BodyOption,
  HttpMethod,
  Operation,
  PathOption,
  QueryParameters,
  SuccessBody,
} from './operations';

interface CommonOptions {
  signal?: AbortSignal;
  /** The second argument of `mutationFn` in `useApiMutation`. */
  idempotencyKey?: string;
  /** Sent in place of the current session's credentials. */
  sessionToken?: string;
}

interface UntypedOptions extends CommonOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

type RequestOptions<Op> = CommonOptions &
  PathOption<Op> &
  BodyOption<Op> & { query?: QueryParameters<Op> };

/** The options are required if the operation has path parameters or a body. */
type OptionArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

type RequestFunction<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  template: Path,
  ...options: OptionArguments<RequestOptions<Operation<Method, Path>>>
) => Promise<SuccessBody<Operation<Method, Path>>>;

function createRequestFunction<Method extends HttpMethod>(method: Method): RequestFunction<Method> {
  async function sendRequest(template: string, options: UntypedOptions = {}): Promise<unknown> {
    const { path = {}, query, body, signal, idempotencyKey, sessionToken } = options;
    const response = await http.request({
      method,
      url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(path[name])),
      ),
      params: query,
      data: body,
      headers: {
        'Idempotency-Key': idempotencyKey,
        Authorization: sessionToken && `Bearer ${sessionToken}`,
      },
      signal,
    });
    return response.data;
  }

  return sendRequest as RequestFunction<Method>;
}

/** Calls an operation of the OpenAPI file. Its parameters and result are inferred from the path. */
export const apiClient = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
