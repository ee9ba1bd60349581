import { API_HEADER, LEVELS_HEADER, LIMITS, NATIVE_REDIRECT_URI } from '@couples/domain';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import express, { type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { fileURLToPath } from 'node:url';
import { pinoHttp } from 'pino-http';
import { Log } from '../log.ts';
import { Settings } from '../settings.ts';
import { MAX_BODY_KB, RefusalFilter } from './refusal.filter.ts';
import { SchemaPipe } from './schema.pipe.ts';

const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

function securityHeaders({ publicUrl }: Settings): RequestHandler {
  return helmet({
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // Browsers also hold the redirect after the sign-in form to this.
        formAction: ["'self'", publicUrl, new URL(NATIVE_REDIRECT_URI).protocol],
        upgradeInsecureRequests: null,
      },
    },
  });
}

/** Logs no query, header or body: they hold codes, tokens, places and household text. */
function requestLog(log: Log): RequestHandler {
  return pinoHttp<Request, Response>({
    logger: log.logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => `${method} ${originalUrl.split('?')[0]}`,
      res: ({ statusCode }: Response) => statusCode,
    },
  });
}

function describeApi(app: NestExpressApplication): void {
  const info = new DocumentBuilder()
    .setTitle('Couples Household API')
    .setDescription('A refusal is a 4xx with `{message}`. Every answer carries the header `Household-Api: 1`.')
    .setVersion(API_HEADER.value)
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'session token' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, info), {
    swaggerOptions: { validatorUrl: null },
  });
}

export function configureHttp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  const log = app.get(Log);
  app.set('trust proxy', settings.trustedProxies);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(((_request, response, next) => {
    response.setHeader(API_HEADER.name, API_HEADER.value).setHeader('Cache-Control', 'no-store');
    response.setHeader(LEVELS_HEADER.name, LEVELS_HEADER.value);
    next();
  }) satisfies RequestHandler);
  app.use(requestLog(log), securityHeaders(settings));
  app.use(['/app', '/households/:h/changes', '/households/:h/deleted'], compression());
  app.use(
    '/app',
    express.static(WEB_BUILD, {
      setHeaders(response, path) {
        const isNamedByContent = /[0-9a-f]{32}[^/]*$/.test(path);
        response.setHeader('Cache-Control', isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  app.use('/households/:h/writes', express.json({ limit: `${LIMITS.batchKilobytes}kb` }));
  app.use(express.json({ limit: `${MAX_BODY_KB}kb` }));
  app.use('/auth/authorize', express.urlencoded({ limit: `${MAX_BODY_KB}kb` }));
  app.useGlobalPipes(new SchemaPipe());
  app.useGlobalFilters(new RefusalFilter(log));
  describeApi(app);
}
