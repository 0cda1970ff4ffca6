// What a route takes. Plain JavaScript has no parameter types, so each argument
// names its own, and a body or query cannot be bound without being checked.
import {
  Bind,
  Body,
  createParamDecorator,
  Inject,
  mixin,
  Param,
  ParseUUIDPipe,
  Query,
} from '@nestjs/common';
import { MessageBody } from '@nestjs/websockets';
import { notFound } from '../faults/refusals.js';
import { Settings } from '../settings.js';
import { readInput } from './read-input.js';

function checkedAs(Dto) {
  class InputPipe {
    @Inject(Settings) settings;

    transform(raw) {
      return readInput(Dto, raw, this.settings.currency);
    }
  }
  return mixin(InputPipe);
}

const idOrNotFound = new ParseUUIDPipe({
  exceptionFactory: () => notFound('page'),
});
const lowerCased = { transform: (id) => id.toLowerCase() };

export const fromRequest = (read) => ({
  bind: createParamDecorator((_, context) =>
    read(context.switchToHttp().getRequest()),
  )(),
  type: Object,
});

export const body = (Dto) => ({ bind: Body(checkedAs(Dto)), type: Dto });
export const query = (Dto) => ({ bind: Query(checkedAs(Dto)), type: Dto });
export const payload = (Dto) => ({ bind: MessageBody(checkedAs(Dto)) });
export const pathText = (name) => ({ bind: Param(name), type: String });
export const pathId = {
  bind: Param('id', idOrNotFound, lowerCased),
  type: String,
};
export const caller = fromRequest((request) => request.user);

export const Takes =
  (...args) =>
  (prototype, name, descriptor) => {
    const types = args.map(({ type }) => type);
    Reflect.defineMetadata('design:paramtypes', types, prototype, name);
    return Bind(...args.map(({ bind }) => bind))(prototype, name, descriptor);
  };
