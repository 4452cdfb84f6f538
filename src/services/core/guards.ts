import type {Guard} from './types';

// Stored values are checked with these rather than zod, which is too slow to
// load and run while a call is ringing.

export const isString: Guard<string> = value => typeof value === 'string';

export const isNumber: Guard<number> = value => typeof value === 'number';

export const isBoolean: Guard<boolean> = value => typeof value === 'boolean';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function oneOf<const Option>(options: readonly Option[]): Guard<Option> {
  return (value): value is Option => options.includes(value as Option);
}

export function nullOr<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || guard(value);
}

export function optional<Value>(guard: Guard<Value>): Guard<Value | undefined> {
  return (value): value is Value | undefined =>
    value === undefined || guard(value);
}

export function arrayOf<Item>(guard: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(guard);
}

export function recordOf<Item>(
  guard: Guard<Item>,
): Guard<Record<string, Item>> {
  return (value): value is Record<string, Item> =>
    isObject(value) && Object.values(value).every(guard);
}

export function shapeOf<Shape>(fields: {
  [Field in keyof Shape]-?: Guard<Shape[Field]>;
}): Guard<Shape> {
  const guards: Record<string, Guard<unknown>> = fields;
  const names = Object.keys(guards);
  return (value): value is Shape =>
    isObject(value) && names.every(name => guards[name]?.(value[name]));
}
