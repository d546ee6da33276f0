import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { z } from 'zod';
import { idSchema, instantSchema } from '@domain/fields';
import { opPayloads } from '@domain/ops';
import { MAX_OPS_A_REQUEST, syncRequestSchema } from '@domain/wire';
import { version } from '../../package.json';
import { SIGNATURE_PATH } from '../media/signatureStore';
import { startServer } from '../startServer';
import { ANSWERS, errorSchema } from './openApiAnswers';

const OPEN_PATHS = /^\/(health|ws|auth\/.*)$/;

function jsonSchema(schema: unknown): object {
  const { $schema, ...described } = z.toJSONSchema(schema as z.ZodType, {
    io: 'input',
    // A format says as much as its long pattern.
    override: ({ jsonSchema: one }) => void (one.format && delete one.pattern),
  });
  return described;
}

/** The route's own schema leaves ops unchecked, so that a malformed one is rejected by itself. */
const ops = Object.entries(opPayloads).map(([kind, payload]) =>
  z.object({ id: idSchema, kind: z.literal(kind), payload, createdAt: instantSchema }).meta({ title: kind }),
);
const syncBody = syncRequestSchema.extend({ ops: z.array(z.union(ops)).max(MAX_OPS_A_REQUEST) });

function success(route: string): object {
  const answer = ANSWERS[route];
  if (answer === null) return { 204: { description: 'Done', type: 'null' } };
  if (typeof answer === 'string') return { 200: { description: 'The file', content: { [answer]: { schema: {} } } } };
  return { 200: { description: 'The answer', ...(answer ? jsonSchema(answer) : { type: 'object' }) } };
}

const describeRoute: SwaggerTransform = ({ schema: { summary, params, querystring, body } = {}, url, route }) => {
  const inputs = Object.entries({ params, querystring, body: url === '/sync' ? syncBody : body });
  const schema = {
    summary,
    hide: url === '/ws',
    ...Object.fromEntries(inputs.flatMap(([part, input]) => (input ? [[part, jsonSchema(input)]] : []))),
    ...(url === SIGNATURE_PATH && { consumes: ['image/png'], body: { type: 'string', format: 'binary' } }),
    ...(OPEN_PATHS.test(url) && { security: [] }),
    response: {
      ...success(`${route.method} ${url}`),
      default: { description: 'A refusal', ...jsonSchema(errorSchema) },
    },
  };
  return { url, schema };
};

/** Describes the routes of a real server. The program itself never loads this file. */
export async function describeApi(): Promise<object> {
  const { app, stop } = await startServer({
    beforeRoutes: (root) =>
      root.register(swagger, {
        transform: describeRoute,
        openapi: {
          openapi: '3.1.0',
          info: { title: 'Field Service Staff', version },
          components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
          security: [{ accessToken: [] }],
        },
      }),
  });
  const description = app.swagger();
  await stop();
  return description;
}
