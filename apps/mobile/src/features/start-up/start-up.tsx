import { Component, useEffect, useState, type ReactNode } from 'react';
import { BlankScreen, ErrorState, LoadingState } from '../../design';
import { useClient, useLanguage, usePlatform } from '../../hooks';

type Trouble = 'alreadyOpen' | 'unreadable' | 'crashed';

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
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const client = useClient();
  const platform = usePlatform();
  const { t, language } = useLanguage();
  const [stage, setStage] = useState<'starting' | 'ready' | Trouble>('starting');

  useEffect(() => platform.announceLanguage(language), [platform, language]);

  useEffect(() => {
    if (stage !== 'starting') return;
    client.start().then(
      () => setStage('ready'),
      (error: unknown) =>
        setStage(error instanceof Error && error.name === 'AlreadyOpen' ? 'alreadyOpen' : 'unreadable'),
    );
  }, [client, stage]);

  if (stage === 'ready') return <ErrorBoundary onError={() => setStage('crashed')}>{children}</ErrorBoundary>;
  return (
    <BlankScreen>
      {stage === 'starting' ? (
        <LoadingState />
      ) : (
        <ErrorState
          title={t(`startUp.${stage}`)}
          detail={t(`startUp.${stage}.remedy`)}
          onRetry={() => setStage('starting')}
        />
      )}
    </BlankScreen>
  );
}
