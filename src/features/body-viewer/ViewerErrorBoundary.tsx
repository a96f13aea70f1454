import { Component, type ReactNode } from 'react';

type ViewerErrorBoundaryProps = { onFailure: () => void; children: ReactNode };
type ViewerErrorBoundaryState = { hasFailed: boolean };

/** Keeps a failure of the 3D view from reaching the rest of the Map. */
export class ViewerErrorBoundary extends Component<
  ViewerErrorBoundaryProps,
  ViewerErrorBoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ViewerErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onFailure();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
