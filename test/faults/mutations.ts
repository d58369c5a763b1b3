import fc from 'fast-check';

const NESTING_DEPTH = 1000;

const BOUNDARY_VALUES = [
  ...[null, true, [], {}, [null], [[]], { toString: null }],
  ...[0, -1, 0.5, 1e-320, 2 ** 53, 1e308, -1e308],
  ...['', ' ', '.', '..', 'a/b', 'a/b/c', '/', '__proto__', '__id__', 'constructor'],
  ...['\u0000', '\uD800', '{{#label}}', '$t(push)', '1e999', 'NaN', '24:00'],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z', '+275760-09-13T00:00:00Z'],
  'x'.repeat(128),
  'x'.repeat(1501),
  'ก'.repeat(60_000),
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  JSON.parse(`${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`),
  Array.from({ length: 2000 }, (_, index) => `id${index}`),
];

export const textArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES.filter((value) => typeof value === 'string')),
  fc.string({ unit: 'binary' }),
);

const valueArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }) },
);

/** A value of the right type passes the first checks, and so reaches more of the handler. */
function createReplacementArbitrary(validValue: unknown): fc.Arbitrary<unknown> {
  if (typeof validValue === 'string') {
    return fc.oneof(
      valueArbitrary,
      textArbitrary,
      textArbitrary.map((text) => validValue + text),
    );
  }
  if (typeof validValue === 'number') {
    return fc.oneof(
      valueArbitrary,
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.nat(2000),
    );
  }
  return valueArbitrary;
}

/** One arbitrary for each value inside `validValue` to replace, and each field to remove or add. */
function listMutations(validValue: unknown): fc.Arbitrary<unknown>[] {
  const replacement = createReplacementArbitrary(validValue);
  if (typeof validValue !== 'object' || validValue === null) return [replacement];

  if (Array.isArray(validValue)) {
    const itemMutations = validValue.flatMap((item, index) =>
      listMutations(item).map((mutation) => mutation.map((value) => validValue.with(index, value))),
    );
    return [replacement, ...itemMutations];
  }

  const entries = Object.entries(validValue);
  const fieldMutations = entries.flatMap(([key, child]) =>
    listMutations(child).map((mutation) =>
      mutation.map((value) => ({ ...validValue, [key]: value })),
    ),
  );
  const removal = fc.subarray(entries).map((keptEntries) => Object.fromEntries(keptEntries));
  const addition = fc
    .tuple(textArbitrary, valueArbitrary)
    .map(([key, value]) => ({ ...validValue, [key]: value }));
  return [replacement, removal, addition, ...fieldMutations];
}

/** Generates `validInput` with one change at any depth. */
export function createMutationArbitrary(validInput: object) {
  return fc.oneof(...listMutations(validInput));
}
