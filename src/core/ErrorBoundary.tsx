import { Component, type ReactNode } from 'react';

import { CrashScreen } from '../screens/recovery/CrashScreen';

interface ErrorBoundaryState {
  error?: unknown;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (error === undefined) return this.props.children;
    return <CrashScreen error={error} onRetry={() => this.setState({ error: undefined })} />;
  }
}
