// What a route gives. A shape both describes a reply in OpenAPI and picks its
// fields, so no column leaves the server unless a shape names it.
import { applyDecorators, HttpCode, UseInterceptors } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { mapValues } from 'es-toolkit/object';
import { map } from 'rxjs';
import { columnToDay } from '../time/days.js';

export const namedSchemas = {};

const plain = (schema) => ({ schema, pick: (value) => value });

export const text = plain({ type: 'string' });
export const uuid = plain({ type: 'string', format: 'uuid' });
export const whole = plain({ type: 'integer' });
export const flag = plain({ type: 'boolean' });
export const instant = plain({ type: 'string', format: 'date-time' });

export const day = {
  schema: { type: 'string', format: 'date' },
  pick: (value) => (typeof value === 'string' ? value : columnToDay(value)),
};

export const enumOf = (name, values) => ({
  ...plain({
    type: typeof values[0] === 'number' ? 'integer' : 'string',
    enum: values,
    'x-enum-name': name,
  }),
  values,
});

export const maybe = ({ schema, pick }) => ({
  schema: { ...(schema.$ref ? { allOf: [schema] } : schema), nullable: true },
  optional: true,
  pick: (value) =>
    value === null || value === undefined ? value : pick(value),
});

export const arrayOf = ({ schema, pick }) => ({
  schema: { type: 'array', items: schema },
  pick: (values) => values.map(pick),
});

export function shape(name, fields) {
  const entries = Object.entries(fields);
  namedSchemas[name] = {
    type: 'object',
    properties: mapValues(fields, ({ schema }) => schema),
    required: Object.keys(fields).filter((key) => !fields[key].optional),
  };
  return {
    name,
    fields,
    schema: { $ref: `#/components/schemas/${name}` },
    pick(source) {
      const reply = {};
      for (const [key, { pick }] of entries) reply[key] = pick(source[key]);
      return reply;
    },
  };
}

export const pageOf = (item, extraFields) =>
  shape(`${item.name}Page`, {
    items: arrayOf(item),
    nextCursor: maybe(text),
    ...extraFields,
  });

namedSchemas.Problem = {
  type: 'object',
  required: ['message'],
  properties: {
    message: text.schema,
    fields: { type: 'object', additionalProperties: text.schema },
  },
};

export const Answers = (status, response) =>
  applyDecorators(
    HttpCode(status),
    ApiResponse({ status, ...response }),
    ApiResponse({
      status: 'default',
      description: 'Refused',
      schema: { $ref: '#/components/schemas/Problem' },
    }),
  );

export const Gives = ({ schema, pick }, status = 200) =>
  applyDecorators(
    Answers(status, { schema }),
    UseInterceptors({ intercept: (_, next) => next.handle().pipe(map(pick)) }),
  );

export const GivesNothing = () => Answers(204);
