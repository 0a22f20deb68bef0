import { Component, type ReactNode } from 'react';
import type { Logger } from '../platform/Logger';
import FailureScreen from './FailureScreen';

type Props = { logger: Logger; children: ReactNode };
type State = { hasError: boolean };

export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('Rendering failed', error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
