import { showErrorMessage } from '@/lib/flash-messages';
import { getErrorCodeMessage } from '@/lib/forms/error-messages';

export function showDuplicateMessage(): void {
  showErrorMessage(getErrorCodeMessage('duplicate_place'));
}
