import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Reports a rendering error to `onError`, and offers to mount `children` afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashNotice({ onReset }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.action')} onPress={onReset} />
      </EmptyState>
    </Screen>
  );
}
