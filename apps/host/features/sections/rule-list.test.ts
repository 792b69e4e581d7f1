import { buildRules, setRule } from './rule-list';

test('gives repeated texts different keys', () => {
  const keys = buildRules(['Quiet', 'Quiet']).map((rule) => rule.key);

  expect(new Set(keys).size).toBe(2);
});

test('keeps the key of a rule that moves', () => {
  expect(buildRules(['A', 'B'])[0].key).toBe(buildRules(['B', 'A'])[1].key);
});

test('replaces only the chosen one of two equal rules', () => {
  const texts = ['Quiet', 'Quiet'];

  expect(setRule(texts, buildRules(texts)[1].key, 'Very quiet')).toEqual(['Quiet', 'Very quiet']);
});

test('appends the text of a rule that was removed meanwhile', () => {
  const [removedRule] = buildRules(['A', 'B']);

  expect(setRule(['B'], removedRule.key, 'A, edited')).toEqual(['B', 'A, edited']);
});

test('adds nothing for an empty new rule', () => {
  expect(setRule(['A'], null, '')).toEqual(['A']);
});
