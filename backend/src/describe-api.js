import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module.js';
import { namedSchemas } from './contract/replies.js';

/** The OpenAPI document. Preview mode reads the decorators and starts nothing. */
export async function describeApi() {
  const app = await NestFactory.create(AppModule.with({}, {}), {
    preview: true,
    logger: ['error'],
  });
  const heading = new DocumentBuilder()
    .setTitle('Peer Peer Luxury Rental')
    .setVersion('1.0.0')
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
