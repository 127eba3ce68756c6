import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

/** The services live above this, so queued work keeps syncing while a screen is broken. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your scans and photos are still saved on this phone."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}
