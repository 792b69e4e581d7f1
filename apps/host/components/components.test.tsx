import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { DeviceAdaptersProvider } from '@/lib/device-adapters';
import { createTestAdapters } from '@/test-support/test-adapters';

import { Landscape } from './art/landscape';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { RemoteImage } from './remote-image';
import { ReorderableList } from './reorderable-list';
import { SelectField } from './select-field';
import { SwitchRow } from './switch-row';
import { Text } from './text';
import { TextField } from './text-field';

jest.mock('@/lib/connectivity/use-is-online', () => ({ useIsOnline: jest.fn() }));

// An icon otherwise loads its font after it mounts, and a modal animates after its test has ended.
beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderComponent(element: ReactElement) {
  render(
    <GestureHandlerRootView>
      <DeviceAdaptersProvider value={createTestAdapters()}>{element}</DeviceAdaptersProvider>
    </GestureHandlerRootView>,
  );
}

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a switch row toggles when its label is pressed', async () => {
  const onValueChange = jest.fn();
  renderComponent(<SwitchRow label="Visible" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Visible', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

describe('TextField', () => {
  test('counts code points', () => {
    renderComponent(<TextField label="Message" value="Pool 🏊" multiline maxCodePoints={4000} />);

    expect(screen.getByText('6 / 4,000')).toBeOnTheScreen();
  });

  test('on one line shows no counter far from the limit', () => {
    renderComponent(<TextField label="Title" value="Parking" maxCodePoints={80} />);

    expect(screen.queryByText('7 / 80')).toBeNull();
  });

  test('shows its error in place of its hint', () => {
    renderComponent(<TextField label="Title" value="" hint="Keep it short." error="Required." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Required.');
    expect(screen.queryByText('Keep it short.')).toBeNull();
  });

  test('reveals a password on request', async () => {
    renderComponent(<TextField label="Password" value="secret" isSecure />);

    await userEvent.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test("a select field reports the choice made in the platform's picker", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'en', label: 'English' },
    { value: 'de', label: 'Deutsch' },
  ];
  renderComponent(
    <SelectField label="Language" value="en" options={options} onChange={onChange} />,
  );
  if (Platform.OS === 'ios') {
    await userEvent.press(screen.getByRole('button', { name: 'Language: English' }));
  }

  fireEvent(screen.getAllByLabelText('Language').at(-1)!, 'valueChange', 'de', 1);

  expect(onChange).toHaveBeenCalledWith('de');
});

describe("Android's back button in a confirmation dialog", () => {
  function pressBackButton({ isLoading }: { isLoading: boolean }) {
    const onCancel = jest.fn();
    renderComponent(
      <ConfirmDialog
        isVisible
        title="Delete?"
        confirmLabel="Delete"
        isLoading={isLoading}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );
    fireEvent(screen.getByText('Delete?'), 'requestClose');
    return onCancel;
  }

  test('cancels', () => {
    expect(pressBackButton({ isLoading: false })).toHaveBeenCalledTimes(1);
  });

  test('does nothing while the action runs', () => {
    expect(pressBackButton({ isLoading: true })).not.toHaveBeenCalled();
  });
});

describe('a RemoteImage that fails to load offline', () => {
  const source = { uri: 'https://example.com/photo.jpg' };

  beforeEach(() => {
    jest.mocked(useIsOnline).mockReturnValue(false);
    render(<RemoteImage source={source} />);
    fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'No connection' });
  });

  test('shows the placeholder', () => {
    expect(screen.UNSAFE_queryAllByType(Landscape)).toHaveLength(1);
  });

  test('is requested again on reconnect', () => {
    jest.mocked(useIsOnline).mockReturnValue(true);

    screen.rerender(<RemoteImage source={source} />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual(source);
  });
});

describe('ReorderableList', () => {
  function renderList(onRefresh?: () => Promise<void>) {
    const onReorder = jest.fn();
    renderComponent(
      <ReorderableList
        items={['Keys', 'Bins', 'Lights']}
        getKey={(item) => item}
        getLabel={(item) => item}
        onReorder={onReorder}
        onRefresh={onRefresh}
        renderItem={({ item, handle }) => (
          <View>
            <Text>{item}</Text>
            {handle}
          </View>
        )}
      />,
    );
    return onReorder;
  }

  test('a screen reader can move a row', () => {
    const onReorder = renderList();

    fireEvent(screen.getByRole('button', { name: 'Reorder Bins' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(onReorder).toHaveBeenCalledWith(['Bins', 'Keys', 'Lights']);
  });

  test('a pull refreshes the list', async () => {
    const onRefresh = jest.fn(async () => undefined);
    renderList(onRefresh);

    const { refreshControl } = screen.UNSAFE_getByType(ScrollView).props;
    await act(async () => refreshControl.props.onRefresh());

    expect(onRefresh).toHaveBeenCalledTimes(1);
  });

  test('the first row can only move down', () => {
    renderList();

    expect(screen.getByRole('button', { name: 'Reorder Keys' })).toHaveProp(
      'accessibilityActions',
      [{ name: 'moveDown', label: 'Move down' }],
    );
  });
});
