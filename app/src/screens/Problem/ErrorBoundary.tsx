import {
  Component,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {reportError} from '../../services/crash';

export type FallbackProps = {onReset: () => void};

type Props = PropsWithChildren<{fallback?: ComponentType<FallbackProps>}>;
type State = {failed: boolean};

/** Keeps one part's crash from taking the app down, and reports it. */
export class ErrorBoundary extends Component<Props, State> {
  override state = {failed: false};

  static getDerivedStateFromError(): State {
    return {failed: true};
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    const {fallback: Fallback, children} = this.props;
    if (!this.state.failed) {
      return children;
    }
    return (
      Fallback && <Fallback onReset={() => this.setState({failed: false})} />
    );
  }
}
