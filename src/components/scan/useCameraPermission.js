import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useI18n, useServices } from '../providers/ServicesProvider';

/** permission is 'undetermined' until requestPermission(), which resolves to whether it is granted. */
export function useCameraPermission() {
  const { t } = useI18n();
  const { camera } = useServices();
  const [permission, setPermission] = useState('undetermined');
  const [openSettings] = useAction(camera.openSettings);
  useAnnouncement(permission === 'denied' ? t('scan.deniedTitle') : null);

  // A grant in the system settings sends no event to the app.
  useEffect(() => {
    if (permission !== 'denied') {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.getPermission()).isGranted) {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera, permission]);

  async function requestPermission() {
    const { isGranted } = await camera.requestPermission();
    setPermission(isGranted ? 'granted' : 'denied');
    return isGranted;
  }

  return { permission, requestPermission, openSettings };
}
