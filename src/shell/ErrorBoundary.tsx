import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Trouble } from "./Trouble";

interface State {
  crash: { error: unknown } | null;
}

/** Sits below the store, so a workout outlives a screen that fails to render. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <Trouble
        kind="crashed"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    );
  }
}
