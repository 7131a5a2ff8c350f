import { use, useEffect, useState } from 'react';
import { I18nContext } from 'react-i18next';

import { type AppStores, openAppStores } from '../store/appStores';
import { useServices } from './useServices';

type Launch = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; stores: AppStores };

/** Opens the app's stores, and closes them on unmount. */
export function useLaunch(): { launch: Launch; retryLaunch: () => void } {
  const services = useServices();
  const { i18n } = use(I18nContext);
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openAppStores(services, i18n).then(
      (stores) => {
        setLaunch({ status: 'ready', stores });
        return stores;
      },
      (error: unknown) => {
        console.error('openAppStores failed', error);
        setLaunch({ status: 'failed' });
      },
    );
    return () => void opening.then((stores) => stores?.close());
  }, [services, i18n, attemptCount]);

  return { launch, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}
