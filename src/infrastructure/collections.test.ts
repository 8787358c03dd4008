import { groupIntoRuns, removeById, upsertById } from './collections';

const first = { id: 'a', value: 1 };
const second = { id: 'b', value: 2 };

describe('upsertById', () => {
  it('replaces a record at its index', () => {
    const updated = { ...first, value: 9 };
    expect(upsertById([first, second], updated)).toEqual([updated, second]);
  });

  it('appends a record with a new id', () => {
    expect(upsertById([first], second)).toEqual([first, second]);
  });
});

describe('removeById', () => {
  it('removes only the record with that id', () => {
    expect(removeById([first, second], 'a')).toEqual([second]);
  });
});

describe('groupIntoRuns', () => {
  it('groups only adjacent items with the same key', () => {
    expect(groupIntoRuns([1, 2, -3, 4], Math.sign)).toEqual([
      { key: 1, items: [1, 2] },
      { key: -1, items: [-3] },
      { key: 1, items: [4] },
    ]);
  });
});
