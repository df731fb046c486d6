import { errorSchema } from '@emt/domain';
import swagger, {
  type FastifyDynamicSwaggerOptions,
  type SwaggerTransform,
  type SwaggerTransformObject,
} from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { App } from '../http/app';
import { componentsUsedBy, nameSharedSchemas } from './components';

const title = 'Elevator Maintenance Technician gateway';

const openapi: FastifyDynamicSwaggerOptions['openapi'] = {
  openapi: '3.1.0',
  info: {
    title,
    version: '1',
    description:
      "Bodies are JSON, and times are RFC 3339 with an offset. Ids made on a phone are UUIDs. The ERP's ids are any text up to 200 characters, percent-encoded in a path.",
  },
  tags: [
    { name: 'ERP', description: 'Records in, results out.' },
    { name: 'App', description: "What technicians' and supervisors' devices call." },
  ],
  components: {
    securitySchemes: {
      erpKey: { type: 'http', scheme: 'bearer', description: 'The `ERP_API_KEY` setting.' },
      session: {
        type: 'http',
        scheme: 'bearer',
        bearerFormat: 'JWT',
        description:
          'The token from `POST /login`. Send `X-Idle-S` with it: the seconds since the person last touched the app.',
      },
      install: {
        type: 'apiKey',
        in: 'header',
        name: 'X-Install-Id',
        description: 'The install that signed in.',
      },
    },
  },
};

const bytes = z.string().meta({ format: 'binary' });

const reply = (description: string, schema: z.ZodType, types: readonly string[] = ['application/json']) => ({
  description,
  content: Object.fromEntries(types.map((type) => [type, { schema }])),
});

/** Adds what no route says for itself: the one shape of every failure, and that what is not JSON is bytes. */
const transform: SwaggerTransform = ({ schema, ...route }) => {
  const { consumes, produces = ['text/plain'], body = consumes && bytes } = schema;
  const replies = Object.entries<unknown>({
    200: reply('Success.', bytes, produces),
    ...(schema.response ?? {}),
  }).map(
    ([status, given]) => [status, given instanceof z.ZodType ? reply('Success.', given) : given] as const,
  );
  const response = { ...Object.fromEntries(replies), default: reply('A refusal or a fault.', errorSchema) };
  return jsonSchemaTransform({ ...route, schema: { ...schema, body, response } });
};

const transformObject: SwaggerTransformObject = (draft) => {
  const document = jsonSchemaTransformObject(draft);
  if ('components' in document && document.components?.schemas) {
    const schemas = componentsUsedBy(document.paths, document.components.schemas);
    Object.assign(document.components, { schemas });
  }
  return document;
};

/** Serves /docs and /docs/json from the schemas of the routes that are added after it. */
export async function serveReference(app: App): Promise<void> {
  nameSharedSchemas();
  await app.register(swagger, { openapi, transform, transformObject, convertConstToEnum: false });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title },
    uiConfig: {
      layout: 'BaseLayout',
      deepLinking: true,
    },
  });
}
