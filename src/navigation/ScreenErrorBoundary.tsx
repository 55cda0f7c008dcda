import {Component, type PropsWithChildren} from 'react';
import {ScreenFailure} from './ScreenFailure';

/** Confines a rendering error to one screen. */
class ScreenErrorBoundary extends Component<PropsWithChildren, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (this.state.hasFailed) {
      return <ScreenFailure onRetry={() => this.setState({hasFailed: false})} />;
    }
    return this.props.children;
  }
}

export function renderInErrorBoundary({children}: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
