import { Component, type PropsWithChildren } from 'react';

import { LaunchScreen } from './LaunchScreen';
import { EmptyState } from '../components';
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

    return (
      <LaunchScreen>
        <EmptyState
          icon="alert-circle-outline"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{
            label: t('errors.crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </LaunchScreen>
    );
  }
}
