import { Component, type PropsWithChildren } from 'react';

import { ErrorScreen } from './ErrorScreen';
import { t } from '../i18n';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Replaces a crashed tree with a screen that remounts it. The store, above it, keeps its state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    const clearError = () => this.setState({ hasError: false });
    return (
      <ErrorScreen
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        onRetry={clearError}
        onSignedOut={clearError}
      />
    );
  }
}
