import { Component, type ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your cards are safe on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
