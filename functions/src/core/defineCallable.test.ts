import type { CallContext } from './context';
import { defineCallable } from './defineCallable';
import { idSchema, nameSchema } from './schemas';

const context = {} as CallContext;
const fieldSchemas = { deviceId: idSchema, name: nameSchema };

describe('defineCallable', () => {
  it('passes the normalised input to the handler', async () => {
    const handler = jest.fn();

    await defineCallable<'renameDevice'>(fieldSchemas, handler)(
      { deviceId: 'A', name: ' Shed ' },
      context,
    );

    expect(handler).toHaveBeenCalledWith({ deviceId: 'A', name: 'Shed' }, context);
  });

  it.each([
    null,
    'text',
    { deviceId: 'A' },
    { deviceId: 'A', name: ' ' },
    { deviceId: 'A', name: 5 },
    { deviceId: 'A', name: 'Shed', role: 'owner' },
    { deviceId: 'a/b', name: 'Shed' },
    { deviceId: '..', name: 'Shed' },
    { deviceId: '__id__', name: 'Shed' },
  ])('refuses the input %j', async (input) => {
    const callable = defineCallable<'renameDevice'>(fieldSchemas, jest.fn());

    await expect(callable(input, context)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { reason: 'invalidInput' },
    });
  });

  it('truncates the error message', async () => {
    const callable = defineCallable<'renameDevice'>(fieldSchemas, jest.fn());
    const input = { deviceId: 'A', name: 'Shed', ['x'.repeat(10_000)]: 1 };

    await expect(callable(input, context)).rejects.toHaveProperty('message.length', 300);
  });
});
