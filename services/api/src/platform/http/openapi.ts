import type { OpenAPIObject } from '@nestjs/swagger';
import { API_PREFIX, refusalBody, type Route } from '@rung/shared/core';
import { z } from 'zod';
import { successStatus } from './endpoint';
import { paramNames } from './route-catalog';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(route: Route): object[] {
  const query = route.query && jsonSchema(route.query, 'input');
  return [
    ...paramNames(route).map((name) => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
    ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query?.required?.includes(name) ?? false,
      schema,
    })),
  ];
}

function requestBody({ body, upload }: Route): object | undefined {
  if (!upload) return body && { required: true, content: jsonContent(body, 'input') };
  const form = {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  };
  return { required: true, content: { 'multipart/form-data': { schema: form } } };
}

function operation(route: Route): object {
  const content = typeof route.response === 'object' ? jsonContent(route.response, 'output') : undefined;
  return {
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    parameters: parameters(route),
    requestBody: requestBody(route),
    responses: {
      [successStatus(route)]: { description: 'Done', content },
      default: { description: 'Refused', content: jsonContent(refusalBody, 'output') },
    },
  };
}

export function describeApi(routes: Route[]): OpenAPIObject {
  const paths: OpenAPIObject['paths'] = {};
  for (const route of routes) {
    const path = API_PREFIX + route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Rung API', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
