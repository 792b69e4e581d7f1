import { appendStep, listUnusedSteps } from './checkout-steps';

const TIME_STEP = { id: 'time', label: 'Time', body: 'Please leave by [time].' };

test('starts an empty body with the step', () => {
  expect(appendStep('', 'Lock up.')).toBe('• Lock up.');
});

test('appends a step on its own line', () => {
  expect(appendStep('Thank you!\n', 'Lock up.')).toBe('Thank you!\n• Lock up.');
});

test('offers a step that the body lacks', () => {
  expect(listUnusedSteps([TIME_STEP], 'Thank you!')).toEqual([TIME_STEP]);
});

test('does not offer a step again after its blank is filled', () => {
  expect(listUnusedSteps([TIME_STEP], '• Please leave by 11:00.')).toEqual([]);
});
