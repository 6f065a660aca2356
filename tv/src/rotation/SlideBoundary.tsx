import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface SlideBoundaryProps extends PropsWithChildren {
  onError: () => void;
}

/** Keeps a slide that throws from taking the clock and the prayer times down with it. */
export class SlideBoundary extends Component<SlideBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
