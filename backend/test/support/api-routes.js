import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const api = JSON.parse(
  readFileSync(new URL('../../../openapi/openapi.json', import.meta.url)),
);

/** Every route in the OpenAPI file. Its `path` names something that does not exist. */
export const routes = Object.entries(api.paths).flatMap(([pattern, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${pattern}`,
    method,
    pattern,
    path: pattern.replace(/{\w+}/g, randomUUID()),
    operation,
    isPublic: operation['x-access'] === 'public',
    isForAdmins: operation['x-access'] === 'admin',
    takes: (parameter) =>
      operation.parameters.some(({ name }) => name === parameter),
  })),
);

export const writeRoutes = routes.filter(({ method }) => method !== 'get');

export function jsonSchemaOf({ operation }) {
  const reference =
    operation.requestBody?.content['application/json']?.schema.$ref;
  return reference && api.components.schemas[reference.split('/').at(-1)];
}
