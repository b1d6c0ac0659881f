import { useCallback, useEffect, useState } from 'react';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { FONT_ASSETS } from '../../components/theme/fontAssets';
import { getErrorMessage } from '../../services/errors/getErrorMessage';
import { loadStores } from '../../services/storage/createStores';
import { FailureScreen } from './FailureScreen';

/** Keeps the splash screen until fonts and stored data have loaded, then renders its children. */
export function StartupLoader({ children }) {
  const i18n = useI18n();
  const stores = useStores();
  const { application, keyValueStorage } = useServices();
  const [{ isLoaded, error }, setLoadState] = useState({ isLoaded: false, error: null });

  const loadApp = useCallback(() => {
    // The system font is an acceptable substitute if a font fails to load.
    const fontsLoaded = application.loadFonts(FONT_ASSETS).catch(() => {});
    Promise.all([loadStores(stores, keyValueStorage), fontsLoaded]).then(
      () => setLoadState({ isLoaded: true, error: null }),
      (loadError) => setLoadState({ isLoaded: false, error: loadError }),
    );
  }, [application, keyValueStorage, stores]);

  useEffect(loadApp, [loadApp]);

  useEffect(() => {
    if (isLoaded) {
      application.hideSplashScreen();
    }
  }, [application, isLoaded]);

  if (error) {
    return (
      <FailureScreen
        title={i18n.t('common.errors.loadFailedTitle')}
        message={getErrorMessage(error, i18n, 'common.errors.loadFailed')}
        action={{ label: i18n.t('common.actions.retry'), onPress: loadApp }}
      />
    );
  }
  return isLoaded ? children : null;
}
