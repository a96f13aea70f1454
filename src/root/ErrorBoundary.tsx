import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { failure: { error: unknown } | null };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <FailureScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
