import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module.js';
import { namedSchemas } from '../ground/contract/replies.js';
import { CODE_DAYS, CODES_PER_MEMBER } from '../invites/invite-code.js';
import { CLAIM_HOURS, DEADLINES } from '../rentals/transition-table.js';
import { BUFFER_DAYS, LONGEST_DAYS } from '../rules/dates.js';
import { EARNING_PERCENT } from '../rules/money.js';

/** The figures that the app quotes. */
const TERMS = {
  codesPerMember: CODES_PER_MEMBER,
  codeDays: CODE_DAYS,
  earningPercent: EARNING_PERCENT,
  bufferDays: BUFFER_DAYS,
  longestDays: LONGEST_DAYS,
  claimHours: CLAIM_HOURS,
  claimDecisionHours: DEADLINES.claimed.hours,
};

/** The OpenAPI document. Preview mode reads the decorators and starts nothing. */
export async function describeApi() {
  const app = await NestFactory.create(AppModule.with({}, {}), {
    preview: true,
    logger: ['error'],
  });
  const heading = new DocumentBuilder()
    .setTitle('Peer Peer Luxury Rental')
    .setVersion('1.2.0')
    .addExtension('x-terms', TERMS)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const api = SwaggerModule.createDocument(app, heading);
  Object.assign(api.components.schemas, namedSchemas);
  for (const operation of Object.values(api.paths).flatMap(Object.values)) {
    if (operation['x-access'] === 'public') operation.security = [];
  }
  return api;
}
