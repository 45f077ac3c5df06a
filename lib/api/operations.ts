import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: object } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type PathOption<Op> = Op extends { parameters: { path: infer Path } }
  ? { path: Path }
  : { path?: never };

export type QueryParameters<Op> = Op extends { parameters: { query?: infer Query } }
  ? NonNullable<Query>
  : never;

export type BodyOption<Op> = Op extends { requestBody: infer Request }
  ? { body: JsonContent<Request> }
  : { body?: Op extends { requestBody?: infer Request } ? JsonContent<Request> : never };

export type SuccessBody<Op> = Op extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
