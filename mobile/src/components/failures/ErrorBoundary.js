import { Component } from 'react';

/** Draws `Fallback` in place of children that threw. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false, wasRetried: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  retry = () => this.setState({ hasFailed: false, wasRetried: true });

  render() {
    const { Fallback, children } = this.props;
    const { hasFailed, wasRetried } = this.state;
    if (!hasFailed) return children;
    return <Fallback retry={this.retry} wasRetried={wasRetried} />;
  }
}
