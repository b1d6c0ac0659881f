import { useEffect } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';

/** Replaces the navigator when the app cannot run. */
export function FailureScreen({ title, message, action }) {
  const { application } = useServices();
  useEffect(() => {
    application.hideSplashScreen();
  }, [application]);
  return (
    <Screen>
      <EmptyState icon="flash-alert-outline" title={title} message={message} action={action} />
    </Screen>
  );
}
