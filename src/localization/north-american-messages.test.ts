import { BRITISH_MESSAGES } from './british-messages';
import { NORTH_AMERICAN_MESSAGES } from './north-american-messages';

const BRITISH_TERM = /\b(rug(s|ged|ging)?|yards?|stable[sd]?|field shelters?)\b/i;

type Message = Readonly<{ path: string; text: string }>;

/** A function is called with 1 and with 2 for every parameter, which covers plural forms. */
function listMessages(value: unknown, path: string[] = []): Message[] {
  if (typeof value === 'string') return [{ path: path.join('.'), text: value }];
  if (typeof value === 'function') {
    return [1, 2].flatMap((count) => listMessages(value(...Array(value.length).fill(count)), path));
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    listMessages(child, [...path, key]),
  );
}

describe('NORTH_AMERICAN_MESSAGES', () => {
  it('has a British term only in the label of the British wording', () => {
    const messages = listMessages(NORTH_AMERICAN_MESSAGES);

    expect(messages.filter(({ text }) => BRITISH_TERM.test(text))).toEqual([
      { path: 'settings.wordings.british', text: 'Rug' },
    ]);
  });

  it('includes the same arguments and numbers as the British catalog', () => {
    function listNumbersByPath(catalog: object) {
      return listMessages(catalog).map(({ path, text }) => [path, text.match(/\d+/g)]);
    }

    expect(listNumbersByPath(NORTH_AMERICAN_MESSAGES)).toEqual(listNumbersByPath(BRITISH_MESSAGES));
  });
});
