import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const SUCCESS_DURATION_MS = 2000;
const ERROR_DURATION_MS = 5000;

export function showSuccessMessage(message: string): void {
  showMessage({ message, type: 'success', duration: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorMessage(message: string): void {
  showMessage({ message, type: 'danger', duration: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
