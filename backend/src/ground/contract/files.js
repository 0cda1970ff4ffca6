// Routes that take or give a file.
import { applyDecorators, Res, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { invalid, Refusal } from '../faults/refusals.js';
import { fromRequest } from './arguments.js';
import { schemasOf } from './fields.js';
import { readInput } from './read-input.js';
import { Answers, namedSchemas } from './replies.js';

/** Reads the multipart field `file`, and any `Fields` beside it. Put it beneath `@Creates`, which compares them. */
export function TakesFile(name, mostBytes, Fields) {
  namedSchemas[name] = {
    type: 'object',
    required: ['file'],
    properties: {
      file: { type: 'string', format: 'binary', maxLength: mostBytes },
      ...(Fields && schemasOf(Fields)),
    },
  };
  const tooLarge = new Refusal(
    413,
    `That file is too large. It can be at most ${mostBytes / 2 ** 20} MB.`,
  );
  class Reading extends FileInterceptor('file', {
    limits: { fileSize: mostBytes, files: 1, fields: 4 },
  }) {
    intercept(context, next) {
      return super.intercept(context, next).catch((error) => {
        throw error.status === 413 ? tooLarge : error;
      });
    }
  }
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { $ref: `#/components/schemas/${name}` } }),
    UseInterceptors(Reading),
  );
}

export const uploadedBytes = fromRequest(({ file }) => {
  if (!file) throw invalid('file', 'Choose a file to upload.');
  return file.buffer;
});

export const besideFile = (Fields) =>
  fromRequest(({ body }) => readInput(Fields, { ...body }));

export const rawResponse = { bind: Res(), type: Object };

export const GivesFile = (type) =>
  Answers(200, {
    content: { [type]: { schema: { type: 'string', format: 'binary' } } },
  });
