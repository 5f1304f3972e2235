import { Component, type ReactNode } from 'react';

import type { Logger } from '../../types/services/platform';
import { Page } from '../ui/Page';
import { StatePanel } from '../ui/StatePanel';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

/** Replaces the screens after a render error. Recording and sync run outside React and continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logger.logError('Rendering failed', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Page>
        <StatePanel
          icon="alert-triangle"
          tone="danger"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your data is safe, and a live activity keeps recording."
          action={{
            label: 'Try again',
            icon: 'refresh-cw',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Page>
    );
  }
}
