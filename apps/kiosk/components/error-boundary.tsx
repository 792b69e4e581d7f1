import { Component, type ReactNode } from 'react';

const RECOVERY_DELAY_MS = 10_000;

type ErrorBoundaryProps = { fallback: ReactNode; children: ReactNode };

/** Shows `fallback` after a rendering error, then mounts `children` again: nobody is there to. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };
  private recoveryTimer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.recoveryTimer = setTimeout(() => this.setState({ hasError: false }), RECOVERY_DELAY_MS);
  }

  override componentWillUnmount(): void {
    clearTimeout(this.recoveryTimer);
  }

  override render(): ReactNode {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}
