import { Component } from 'react';

import { scrubError } from './scrubError';

/**
 * React passes a render error that no boundary handles straight to the native crash handler,
 * bypassing the global one. This boundary rethrows it without its message.
 */
export class FatalErrorScrubber extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error: scrubError(error) };
  }

  render() {
    if (this.state.error) {
      throw this.state.error;
    }
    return this.props.children;
  }
}
