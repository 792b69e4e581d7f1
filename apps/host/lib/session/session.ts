import { unwrapData, type ApiClient, type Language, type Session } from '@porchlight/api-client';

import type { EditQueue } from '../edit-queue/edit-queue';
import type { GuideCache } from '../guide/guide-cache';
import type { SessionStore } from './session-store';

interface Credentials {
  email: string;
  password: string;
}

export interface SessionService {
  store: SessionStore;
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  requestPasswordReset: (email: string, language: Language) => Promise<void>;
  confirmPasswordReset: (values: Credentials & { code: string }) => Promise<void>;
  /** Clears the caches. Queued edits stay in storage for the same host's next sign-in. */
  signOut: () => Promise<void>;
  /** Also removes the host's queued edits and photo files from the phone. */
  deleteAccount: (password: string) => Promise<void>;
}

interface SessionDependencies {
  api: ApiClient;
  store: SessionStore;
  editQueue: EditQueue;
  guideCache: GuideCache;
  clearImageCache: () => Promise<unknown>;
}

export function createSessionService(dependencies: SessionDependencies): SessionService {
  const { api, store, editQueue, guideCache, clearImageCache } = dependencies;

  async function signOut(): Promise<void> {
    store.setState(store.getInitialState());
    editQueue.close();
    guideCache.clear();
    await clearImageCache();
  }

  async function startSession({ host, token }: Session): Promise<void> {
    const previousHost = store.getState().host;
    if (previousHost && previousHost.uid !== host.uid) {
      await signOut();
    }
    await editQueue.open(host.uid);
    store.setState({ status: 'signedIn', host, token });
    void guideCache.refreshAll();
  }

  return {
    store,
    signOut,
    async signIn(body) {
      await startSession(await unwrapData(api.POST('/v1/auth/sign-in', { body })));
    },
    async signUp(body) {
      await startSession(await unwrapData(api.POST('/v1/auth/sign-up', { body })));
    },
    async requestPasswordReset(email, language) {
      await api.POST('/v1/auth/password-reset', {
        body: { email },
        headers: { 'Accept-Language': language },
      });
    },
    async confirmPasswordReset(body) {
      await startSession(await unwrapData(api.POST('/v1/auth/password-reset/confirm', { body })));
    },
    async deleteAccount(password) {
      await api.POST('/v1/account/delete', { body: { password } });
      try {
        await editQueue.discardAllEdits();
      } finally {
        await signOut();
      }
    },
  };
}
