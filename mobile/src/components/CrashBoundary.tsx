import { Component, type ReactElement, type ReactNode } from 'react';
import { reportCrash } from '../device/crashReports';
import { useText } from '../i18n';
import { colours } from '../theme';
import { MessagePanel } from './ui';

function CrashPanel({ onRetry }: { onRetry: () => void }): ReactElement {
  const { crashed, crashedHint, retry } = useText().common;
  return (
    <MessagePanel
      icon="warning-outline"
      iconColour={colours.dangerText}
      title={crashed}
      message={crashedHint}
      actions={[{ label: retry, onPress: onRetry }]}
    />
  );
}

/** Sentry has a boundary of its own, but it would have to load before the first screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPanel onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
