import type { HttpsFunction, Request } from 'firebase-functions/https';

/** Far deeper than any request schema. */
const MAX_DEPTH = 32;

/** The protocol reserves `@type` for 64-bit integers, which no request has. */
function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_DEPTH || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, depth + 1));
}

/**
 * The SDK decodes a callable's data before any handler runs, and answers 500 if that throws. It
 * answers 400 to a request without a body, so this removes a body that it could not decode.
 */
export function rejectUndecodableData(callable: HttpsFunction): HttpsFunction {
  return new Proxy(callable, {
    apply(target, thisArgument, args: [Request, unknown]) {
      const [request] = args;
      if (!isDecodable(request.body)) request.body = undefined;
      return Reflect.apply(target, thisArgument, args);
    },
  });
}
