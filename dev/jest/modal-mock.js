/* global jest */
const { Platform } = require('react-native');

const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;

/** Adds the `onDismiss` event, which iOS sends some time after a modal's `visible` turns false. */
class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      setTimeout(() => this.props.onDismiss?.());
    }
  }
}

module.exports = { __esModule: true, default: Modal };
