import type { RemoteKey } from '@porchlight/guide-view';
import { useEffect, useEffectEvent } from 'react';

import { getRemoteKey } from '../lib/remote-keys';

const HISTORY_STATE = 'guide';

/**
 * Some TV browsers keep the Back key for their history and send no key event. An extra history
 * entry turns that into a `popstate` event, instead of leaving the kiosk.
 */
function pushHistoryEntry() {
  if (history.state !== HISTORY_STATE) history.pushState(HISTORY_STATE, '');
}

export function useRemoteControl(onKey: (key: RemoteKey) => void): void {
  const handleKey = useEffectEvent(onKey);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const key = getRemoteKey(event);
      if (!key) return;
      // The guide has its own focus; the browser must not also scroll or press an element.
      event.preventDefault();
      event.stopPropagation();
      pushHistoryEntry();
      // Holding a key repeats a move, but must not run through several pages.
      if (!event.repeat || (key !== 'select' && key !== 'back')) handleKey(key);
    }

    function handlePopState() {
      pushHistoryEntry();
      handleKey('back');
    }

    window.addEventListener('keydown', handleKeyDown, true);
    window.addEventListener('click', pushHistoryEntry, true);
    window.addEventListener('popstate', handlePopState);
    return () => {
      window.removeEventListener('keydown', handleKeyDown, true);
      window.removeEventListener('click', pushHistoryEntry, true);
      window.removeEventListener('popstate', handlePopState);
    };
  }, []);
}
