/** The outcome of an operation whose expected failures are identified by `Code`. */
export type Result<Code extends string, Payload extends object = object> =
  ({ ok: true } & Payload) | { ok: false; code: Code };
