import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { reportError } from '@/diagnostics';
import { ErrorState } from './presetStates';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with a retry screen. Mount it inside `ThemeProvider`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    reportError('render', error);
    this.props.onError?.();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView className="flex-1 bg-background" contentContainerClassName="grow py-12">
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </ScrollView>
    );
  }
}
