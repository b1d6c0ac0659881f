import { Component } from 'react';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { FailureScreen } from './FailureScreen';

function CrashScreen({ onRestart }) {
  const { t } = useI18n();
  const stores = useStores();

  // Remembered inputs that caused the crash would cause it again.
  function clearDraftsAndRestart() {
    const { drafts, setDraft } = stores.drafts.getState();
    Object.keys(drafts).forEach((key) => setDraft(key, null));
    onRestart();
  }

  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.restart'), onPress: clearDraftsAndRestart }}
    />
  );
}

/** Catches a render error and lets the user remount its children. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
