// Routes that take or give a file.
import { applyDecorators, Res, UseInterceptors } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { invalid } from '../faults/refusals.js';
import { fromRequest } from './arguments.js';
import { schemasOf } from './fields.js';
import { readInput } from './read-input.js';
import { Answers, namedSchemas } from './replies.js';
import { uploadReader } from './upload-reader.js';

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
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { $ref: `#/components/schemas/${name}` } }),
    UseInterceptors(uploadReader(mostBytes)),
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
