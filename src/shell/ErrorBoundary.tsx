import { Component, type PropsWithChildren, type ReactNode } from "react";
import type { Logger } from "../services/logger/types";
import { ErrorScreen } from "./ErrorScreen";

interface State {
  crash: { error: unknown } | null;
}

/** Sits below the store, so a workout outlives a screen that fails to render. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ logger: Logger }>,
  State
> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError("render", error);
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <ErrorScreen
        kind="crashed"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    );
  }
}
