import { type Field, resolveSchema, type Schema } from './openApi.ts';

/** Returns a valid value for a name whose meaning the schema does not state, such as an id. */
export type FindExample = (name: string) => string | undefined;

export interface Replacement {
  path: string[];
  value: unknown;
}

const EXAMPLES_BY_FORMAT: Record<string, string> = {
  date: '2024-07-17',
  'date-time': '2024-07-17T21:00:00.000Z',
  uri: 'https://www.setlist.fm/setlist/low-tide.html',
  uuid: '00000000-0000-4000-8000-000000000000',
};

/** Add one when a new pattern matches none of them. */
const PATTERN_EXAMPLES = [
  ...Object.values(EXAMPLES_BY_FORMAT),
  'abcdef12',
  '123456',
  '21:00',
  'fan@example.com',
];

const EXTREME_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '🎸\u202e\r\n',
  `'"; -- <b>\\%_{,}`,
  '__proto__',
];

const EXTREMES_BY_FORMAT: Record<string, string[]> = {
  date: ['0000-01-01', '1000-01-01', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.9999-23:59'],
  uuid: ['FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
};

/** A valid value with the required properties only, apart from `replacement`. */
export function buildValue(
  unresolvedSchema: Schema,
  name: string,
  findExample: FindExample,
  replacement?: Replacement,
): unknown {
  if (replacement?.path.length === 0) {
    return replacement.value;
  }
  const schema = resolveSchema(unresolvedSchema);
  const [replacedKey, ...path] = replacement?.path ?? [];
  const buildChild = (child: Schema, key: string, childName = key): unknown =>
    buildValue(
      child,
      childName,
      findExample,
      key === replacedKey ? { path, value: replacement?.value } : undefined,
    );

  const { items, properties = {}, required = [] } = schema;
  if (items) {
    return Array.from({ length: schema.minItems || 1 }, (_item, index) =>
      buildChild(items, String(index), name),
    );
  }
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(properties)
        .filter(([, child]) => child.format !== 'binary')
        .filter(([key]) => required.includes(key) || key === replacedKey)
        .map(([key, child]) => [key, buildChild(child, key)]),
    );
  }
  return findExample(name) ?? buildScalar(schema);
}

function buildScalar(schema: Schema): unknown {
  const { type, format = '', pattern = '', minLength = 1 } = schema;
  if (schema.enum || schema.const !== undefined) {
    return schema.const ?? schema.enum?.[0];
  }
  if (type !== 'string') {
    return type === 'boolean' ? true : (schema.minimum ?? 1);
  }
  return (
    EXAMPLES_BY_FORMAT[format] ??
    (pattern
      ? PATTERN_EXAMPLES.find(example => new RegExp(pattern).test(example))
      : 'a'.repeat(minLength))
  );
}

/** Values that the field's schema forbids. Outside JSON, every value is text. */
export function listInvalidValues(field: Field, isJson: boolean): unknown[] {
  const { type, pattern, minimum, maximum, minLength, maxLength, maxItems } =
    field.schema;
  const isAnyText = type === 'string' && !pattern && !field.schema.enum;
  const cases: [applies: unknown, value: unknown][] = [
    [field.isRequired && field.location !== 'path', undefined],
    [!isAnyText, '?!'],
    [isJson, type === 'object' ? [] : {}],
    [isJson, type === 'boolean' ? 1 : true],
    [field.location === 'query', ['1', '2']],
    [type === 'integer', (minimum ?? 0) + 0.5],
    [minimum !== undefined, Number(minimum) - 1],
    [maximum !== undefined, Number(maximum) + 1],
    [minLength && field.location !== 'path', ''],
    [maxLength, 'a'.repeat((maxLength ?? 0) + 1)],
    [maxItems, Array((maxItems ?? 0) + 1).fill(null)],
    [field.schema.format === 'date', '2023-02-29'],
  ];
  return cases.filter(([applies]) => applies).map(([, value]) => value);
}

/** Values at the edge of what the field's schema allows, which the server may accept or refuse. */
export function listExtremeValues(
  { location, schema }: Field,
  isJson: boolean,
): unknown[] {
  const { type, format = '', minimum, maximum, maxLength = 2000 } = schema;
  if (location === 'header') {
    return ['ÿ', 'a'.repeat(maxLength)];
  }
  const nulls = isJson ? [null] : [];
  if (type === 'array') {
    return [...nulls, []];
  }
  if (type !== 'string' || schema.enum) {
    return [...nulls, ...(schema.enum ?? [minimum, maximum])];
  }
  // Four-byte characters in the body; a URL has room for fewer bytes.
  const longestText = (isJson ? '🎸' : 'a').repeat(Math.min(maxLength, 2000));
  const texts = EXTREMES_BY_FORMAT[format] ?? [...EXTREME_TEXTS, longestText];
  return [...nulls, ...texts.filter(text => isJson || text.isWellFormed())];
}
