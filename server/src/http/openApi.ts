import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from './errors.ts';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from './idempotency.ts';
import {
  getBodyContentType,
  getSuccessStatus,
  isTransactional,
  type Route,
} from './route.ts';

const writeHeadersSchema = z.object({
  'Idempotency-Key': z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

const binarySchema = z.string().meta({ format: 'binary' });

export function createOpenApiDocument(
  routes: Route[],
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: createOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Houselights API',
      version: '1.0.0',
      description:
        'A write that carries `updatedAt` may send the header `X-Client-Time` (an ISO instant), by which the server corrects for the clock of the phone.',
    },
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  const requiresUser = route.authorization === 'user';
  const requestContent = getRequestContent(route);
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    security: requiresUser ? [{ bearerToken: [] }] : [],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(requiresUser &&
        isTransactional(route) && { header: writeHeadersSchema }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: getResponseContent(route),
      },
      '4XX': {
        description: 'Refusal',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function getRequestContent(route: Route): ZodOpenApiContentObject | undefined {
  const { upload, body } = route;
  if (upload) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    return {
      'multipart/form-data': {
        schema: z.object({ ...fields, file: binarySchema }),
      },
    };
  }
  return body && { [getBodyContentType(route)]: { schema: body } };
}

function getResponseContent({
  contentType,
  response,
}: Route): ZodOpenApiContentObject | undefined {
  if (contentType) {
    return {
      [contentType]: {
        schema: contentType.startsWith('text/') ? z.string() : binarySchema,
      },
    };
  }
  return response && { 'application/json': { schema: response } };
}
