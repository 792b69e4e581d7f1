import { getRemoteKey } from './remote-keys';

it.each([
  ['Tizen', { key: 'XF86Back', keyCode: 10009 }],
  ['webOS', { key: 'Unidentified', keyCode: 461 }],
  ['Android TV', { key: 'GoBack', keyCode: 4 }],
])('recognizes the Back key of %s', (_platform, event) => {
  expect(getRemoteKey(event)).toBe('back');
});

it('leaves other keys to the TV', () => {
  expect(getRemoteKey({ key: 'AudioVolumeUp', keyCode: 175 })).toBeUndefined();
});
