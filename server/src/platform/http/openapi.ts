import swagger from '@fastify/swagger';
import { API_PREFIX, refusalBody, type Endpoint } from '@marketplace/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const uploadForm = z.object({ file: z.file() });

export function successStatus({ creates, upload, response, produces }: Endpoint): number {
  if (!response && !produces) return 204;
  return creates || upload ? 201 : 200;
}

export function describeEndpoint(name: string, endpoint: Endpoint): FastifySchema {
  const { summary, access = 'session', params, query, body, response, produces, upload } = endpoint;
  return {
    operationId: name,
    summary,
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { body: uploadForm, consumes: ['multipart/form-data'] }),
    response: {
      [successStatus(endpoint)]: produces
        ? { content: { [produces]: { schema: z.string() } } }
        : (response ?? z.undefined()),
      '4xx': refusalBody,
    },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Community Marketplace', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      route.schema?.operationId ? jsonSchemaTransform(route) : { ...route, schema: { hide: true } },
  });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
