import { Component } from 'react';
import { StatusLayout } from './StatusLayout';

/** Replaces a crashed screen with a way to start again. `onRestart` runs first. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  restartApp = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? (
      <StatusLayout
        name="crash"
        illustration="dino_oops"
        onRetry={this.restartApp}
      />
    ) : (
      this.props.children
    );
  }
}
