import { readFileSync } from 'node:fs';
import type { Route } from '../../../src/http/route.ts';

/** The part of JSON Schema that openapi.json uses for requests. */
export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

export type InputLocation = 'path' | 'query' | 'header' | 'body';

export interface Operation {
  method: Route['method'];
  path: string;
  /** Of the request body. */
  contentType?: string;
  /** An object schema for each location. */
  schemas: Record<InputLocation, Schema>;
}

/** A value in a request, at any depth. An array's first item stands for all. */
export interface Field {
  location: InputLocation;
  path: string[];
  schema: Schema;
  isRequired: boolean;
}

interface DocumentedOperation {
  parameters?: {
    in: InputLocation;
    name: string;
    required?: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, DocumentedOperation>>;
  components: { schemas: Record<string, Schema> };
}

const { paths, components }: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows references, and takes the first alternative of a union. */
export function resolveSchema(schema: Schema): Schema {
  const target = schema.$ref
    ? components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    : schema.anyOf?.[0];
  return target
    ? resolveSchema(target)
    : { ...schema, type: [schema.type].flat()[0] };
}

export function listOperations(): Operation[] {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method as Route['method'],
      path,
      ...readInputs(operation),
    })),
  );
}

function readInputs({
  parameters = [],
  requestBody,
}: DocumentedOperation): Pick<Operation, 'contentType' | 'schemas'> {
  const [contentType, content] =
    Object.entries(requestBody?.content ?? {})[0] ?? [];
  const getParameterSchema = (location: InputLocation): Schema => {
    const members = parameters.filter(parameter => parameter.in === location);
    return {
      type: 'object',
      properties: Object.fromEntries(
        members.map(({ name, schema }) => [name, schema]),
      ),
      required: members.flatMap(({ name, required }) => (required ? name : [])),
    };
  };
  return {
    contentType,
    schemas: {
      path: getParameterSchema('path'),
      query: getParameterSchema('query'),
      header: getParameterSchema('header'),
      body: resolveSchema(content?.schema ?? { type: 'object' }),
    },
  };
}

export function listFields({ schemas }: Operation): Field[] {
  return Object.entries(schemas).flatMap(([location, schema]) =>
    listNestedFields(location as InputLocation, [], schema),
  );
}

function listNestedFields(
  location: InputLocation,
  parentPath: string[],
  parent: Schema,
): Field[] {
  const children = parent.items ? { 0: parent.items } : parent.properties;
  return Object.entries(children ?? {}).flatMap(([name, child]) => {
    const path = [...parentPath, name];
    const schema = resolveSchema(child);
    const isRequired = parent.required?.includes(name) ?? false;
    return schema.format === 'binary'
      ? []
      : [
          { location, path, schema, isRequired },
          ...listNestedFields(location, path, schema),
        ];
  });
}
