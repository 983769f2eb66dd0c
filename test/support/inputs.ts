import * as z from 'zod';
import type { Operation } from '@/functions/core/operation';
import { operations } from '@/functions/features';
import type { seededRandom } from './crowd';
import { ATLANTA, HOUSTON, SAMPLE_FORM } from './samples';

type Random = ReturnType<typeof seededRandom>;

/** What an input may point at. */
export interface Pool {
  /** Ids of members, photos, posts, matches and the like. */
  ids: string[];
  /** Values for the fields of these names, in place of the usual ones. */
  fields?: Record<string, unknown[]>;
}

export const OPERATIONS: [string, Operation][] = Object.entries(operations);

// For fields whose rules a JSON Schema cannot state.
const USUAL_FIELDS = {
  ...Object.fromEntries(Object.entries(SAMPLE_FORM).map(([name, value]) => [name, [value]])),
  after: [null],
  cityId: [ATLANTA.cityId, HOUSTON.cityId],
  code: ['123456'],
  endsOn: ['2027-12-31'],
  phone: ['(404) 555-0123'],
  phones: [['(404) 555-0123']],
  seal: ['0'.repeat(64)],
  startsOn: ['2027-01-01'],
  timeZone: ['America/Chicago'],
  typed: ['7KQM-2XW9'],
  url: ['example.com'],
  version: [1],
  words: ['A kind and steady friend of ten years.'],
};

function invent(shape, field: string, random: Random, pool: Pool) {
  const known = pool.fields?.[field] ?? USUAL_FIELDS[field] ?? shape.enum;
  if (known) return random.pick(known);
  if ('const' in shape) return shape.const;
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return invent(random.pick(choices), field, random, pool);

  switch (shape.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(shape.properties ?? {})
          .filter(([name]) => shape.required?.includes(name) || random.next() < 0.6)
          .map(([name, part]) => [name, invent(part, name, random, pool)]),
      );
    case 'array': {
      const { minItems = 0, maxItems = 6, items, prefixItems } = shape;
      const length = minItems + random.below(Math.min(maxItems, 20) - minItems + 1);
      return (prefixItems ?? Array(length).fill(items)).map((item) =>
        invent(item, `${field}[]`, random, pool),
      );
    }
    case 'string':
      if (shape.format === 'uuid') {
        return random.pick([
          ...pool.ids.filter((id) => z.uuid().safeParse(id).success),
          random.id(),
        ]);
      }
      return /(id|key)s?(\[])?$/i.test(field) ? random.pick(pool.ids) : 'Good evening';
    case 'integer':
    case 'number': {
      const least = Math.max(shape.minimum ?? 1, 1);
      return least + random.below(Math.min(shape.maximum ?? 3, least + 300) - least + 1);
    }
    case 'boolean':
      return random.next() < 0.5;
    default:
      return null;
  }
}

/** Up to `count` different inputs that the operation's schema accepts, and never none. */
export function validInputs(name: string, random: Random, pool: Pool, count: number) {
  const schema = operations[name].input;
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const found = new Set<string>();
  for (let tries = 0; tries < 200 + count * 5 && found.size < count; tries++) {
    const input = invent(shape, '', random, pool);
    if (schema.safeParse(input).success) found.add(JSON.stringify(input));
  }
  if (found.size === 0) throw new Error(`${name} needs a value in USUAL_FIELDS.`);
  return [...found].map((input) => JSON.parse(input));
}
