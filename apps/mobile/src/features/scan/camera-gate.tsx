import { useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, LoadingState, Screen } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';
import { useDenial } from '../visit/permission';

interface CameraGateProps {
  title: string;
  children: (onError: () => void) => ReactNode;
}

/** Stands in for a screen that is all camera, until the camera is allowed and working. */
export function CameraGate({ title, children }: CameraGateProps): ReactNode {
  const { camera, openSettings } = usePlatform();
  const { t } = useLanguage();
  const denial = useDenial('camera');
  const [state, setState] = useState<'asking' | 'open' | 'denied' | 'broken'>('asking');

  useEffect(() => {
    if (state !== 'asking') return;
    camera.requestPermission().then(
      (permission) => setState(permission === 'granted' ? 'open' : 'denied'),
      () => setState('broken'),
    );
  }, [camera, state]);

  if (state === 'open') return children(() => setState('broken'));
  if (state === 'asking')
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  const toSettings = state === 'denied' && openSettings;
  const words = state === 'denied' ? denial : { title: t('camera.failed'), detail: t('camera.failedDetail') };
  return (
    <Screen
      title={title}
      footer={
        <>
          <Button
            kind={toSettings ? 'outline' : 'main'}
            label={t('common.retry')}
            onPress={() => setState('asking')}
          />
          {toSettings && <Button kind="main" label={t('map.openSettings')} onPress={toSettings} />}
        </>
      }
    >
      <EmptyState icon="camera-off" tone="caution" {...words} />
    </Screen>
  );
}
