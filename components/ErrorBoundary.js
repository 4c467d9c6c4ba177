import { Component } from 'react';
import FailureMessage from './FailureMessage';

/** The store lives above this, so a page that fails to render takes no text with it. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureMessage
        title="Something went wrong"
        text="This page could not be shown. What you wrote has been kept."
        action="Back to notes"
        onAction={() => this.setState({ hasFailed: false })}
      />
    );
  }
}

export default ErrorBoundary;
