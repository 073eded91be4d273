import { z } from 'zod';
import { createResolver } from '@/lib/form-resolver';

const schema = z.object({
  name: z.string().trim().min(1, 'Enter a name').min(3, 'Too short'),
  position: z.object({ lat: z.number().max(90, 'Too far north') }),
});

function resolveForm(values: z.input<typeof schema>) {
  return createResolver(schema)(values, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });
}

test('returns the parsed values of a valid form', () => {
  expect(resolveForm({ name: ' Alder ', position: { lat: 47 } })).toEqual({
    values: { name: 'Alder', position: { lat: 47 } },
    errors: {},
  });
});

test('reports the first of a field’s issues', () => {
  expect(resolveForm({ name: '', position: { lat: 47 } })).toMatchObject({
    errors: { name: { message: 'Enter a name' } },
  });
});

test('nests the error of a nested field', () => {
  expect(resolveForm({ name: 'Alder', position: { lat: 91 } })).toMatchObject({
    errors: { position: { lat: { message: 'Too far north' } } },
  });
});
