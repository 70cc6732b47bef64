import { movePinnedTool, selectPinnedToolIds, togglePinnedTool } from './pinnedTools';

const TOOL_IDS = [...'abcdefghi'];

test('pins the first seven tools before any is used', () => {
  expect(selectPinnedToolIds({}, TOOL_IDS, {})).toEqual([...'abcdefg']);
});

test('a used tool replaces an unused one, and the others keep their order', () => {
  expect(selectPinnedToolIds({}, TOOL_IDS, { i: 1, c: 5 })).toEqual([...'abcdefi']);
});

test('edited pins override usage', () => {
  expect(selectPinnedToolIds({ pinnedTools: ['c', 'a'] }, TOOL_IDS, { i: 9 })).toEqual(['c', 'a']);
});

test('ignores a pinned id that is not a tool', () => {
  expect(selectPinnedToolIds({ pinnedTools: ['unknown', 'a'] }, TOOL_IDS, {})).toEqual(['a']);
});

test('does not pin an eighth tool', () => {
  expect(togglePinnedTool([...'abcdefg'], 'h')).toEqual([...'abcdefg']);
});

test.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['x', 1, 'abc'],
] as const)('moving %s by %i gives %s', (toolId, offset, expectedOrder) => {
  expect(movePinnedTool([...'abc'], toolId, offset)).toEqual([...expectedOrder]);
});
