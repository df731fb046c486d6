import { Component, useEffect, type ReactNode } from 'react';
import { BlankScreen, ErrorState, LoadingState } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';
import type { Launch } from './launch';

class ErrorBoundary extends Component<{ onError: () => void; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/** Shows its children once the engine has read its store, and offers another try when that or a screen fails. */
export function StartUp({ stage, crash, retry, children }: Launch & { children: ReactNode }): ReactNode {
  const platform = usePlatform();
  const { t, language } = useLanguage();

  useEffect(() => platform.announceLanguage(language), [platform, language]);

  if (stage === 'ready') return <ErrorBoundary onError={crash}>{children}</ErrorBoundary>;
  return (
    <BlankScreen>
      {stage === 'starting' || stage === 'slow' ? (
        <LoadingState />
      ) : (
        <ErrorState title={t(`startUp.${stage}`)} detail={t(`startUp.${stage}.remedy`)} onRetry={retry} />
      )}
    </BlankScreen>
  );
}
