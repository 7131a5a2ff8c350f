import { login, loginWithGoogle, register, requestPasswordReset } from '../api/auth';
import { useAppStores } from './useAppStores';
import { useLocale } from './useLanguage';
import { useServices } from './useServices';
import { useSession } from './useSession';

interface Credentials {
  email: string;
  password: string;
}

/** The actions of a signed-out user. Each rejects with an ApiError when the server refuses it. */
export function useAuthentication() {
  const { api } = useAppStores();
  const { currency, distanceUnit } = useServices().deviceLocale;
  const startSession = useSession((state) => state.startSession);
  const initialSettings = { locale: useLocale(), currency, defaultUnit: distanceUnit };

  return {
    signIn: async (credentials: Credentials) => startSession(await login(api, credentials)),
    createAccount: async (credentials: Credentials) =>
      startSession(await register(api, { ...credentials, ...initialSettings })),
    signInWithGoogle: async (idToken: string, password?: string) =>
      startSession(await loginWithGoogle(api, { idToken, password, ...initialSettings })),
    sendResetLink: (email: string) => requestPasswordReset(api, email),
  };
}
