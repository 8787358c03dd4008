import { createNameInputSchema, nameSchema } from './name-input';

const schema = createNameInputSchema({ blank: 'blank', tooLong: 'too long' });

describe('createNameInputSchema', () => {
  it.each([
    ['  Bramble ', 'Bramble'],
    ['Red\n  Rum', 'Red Rum'],
    ['Zoe\u0308', 'Zo\u00eb'],
    ['馬', '馬'],
    ['نجمة', 'نجمة'],
    [` ${'a'.repeat(40)} `, 'a'.repeat(40)],
  ])('parses %j as %j', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each([
    ['', 'blank'],
    [' \t ', 'blank'],
    ['\u200b', 'blank'],
    ['a'.repeat(41), 'too long'],
  ])('rejects %j as %s', (text, message) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  it('counts code points, as does the stored name', () => {
    const name = '🐴'.repeat(40);
    expect(nameSchema.parse(schema.parse(name))).toBe(name);
  });
});
