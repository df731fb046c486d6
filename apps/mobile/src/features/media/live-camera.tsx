import type { Capture } from '@emt/client';
import { limits, type MediaKind } from '@emt/domain';
import { useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { edged, filled, Icon, size, space, Text, Touchable, useTheme, type Glyph } from '../../design';
import { useLanguage, useNowMs } from '../../hooks';
import type { ViewfinderControls, ViewfinderProps } from '../../platform/platform';
import { FullScreen } from './full-screen';

export const kindIcons: Record<MediaKind, Glyph> = { photo: 'camera', video: 'video' };

function Stopwatch(): ReactNode {
  const { format } = useLanguage();
  const nowMs = useNowMs(1000);
  const [startedAtMs] = useState(nowMs);
  return (
    <Text role="timer" strong color="indicator">
      {`${format.clock((nowMs - startedAtMs) / 1000)} / ${format.clock(limits.videoS)}`}
    </Text>
  );
}

interface LiveCameraProps {
  Viewfinder: ComponentType<ViewfinderProps>;
  kind: MediaKind;
  /** Null when it is closed with nothing taken. Closing it in the middle of a video still gives the video. */
  onDone: (capture: Capture | null) => void;
  onError: () => void;
}

/** The camera of a device that has no camera app to open. */
export function LiveCamera({ Viewfinder, kind, onDone, onError }: LiveCameraProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const controls = useRef<ViewfinderControls>(null);
  const [state, setState] = useState<'opening' | 'ready' | 'taking'>('opening');
  const recording = kind === 'video' && state === 'taking';
  const live = state === 'ready' || recording;
  const shutter: { icon: Glyph; label: string } = recording
    ? { icon: 'square', label: t('camera.stop') }
    : { icon: kindIcons[kind], label: t(kind === 'photo' ? 'camera.shutter' : 'camera.record') };

  function press(): void {
    if (recording) {
      controls.current?.stop();
      return;
    }
    setState('taking');
    controls.current?.[kind === 'photo' ? 'takePhoto' : 'record']().then(onDone, onError);
  }

  return (
    <FullScreen
      title={t(`media.take.${kind}`)}
      onClose={() => (recording ? press() : onDone(null))}
      note={recording && <Stopwatch />}
      controls={
        <Touchable
          aria-label={shutter.label}
          disabled={!live}
          onPress={press}
          style={[
            styles.shutter,
            edged(colors.indicator),
            recording && filled(colors.danger),
            !live && styles.unlit,
          ]}
        >
          <Icon icon={shutter.icon} color={recording ? 'onFill' : 'indicator'} size={32} />
        </Touchable>
      }
    >
      <Viewfinder ref={controls} kind={kind} onReady={() => setState('ready')} onError={onError} />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  shutter: {
    flex: 1,
    maxWidth: size.column,
    alignItems: 'center',
    padding: space.gutter,
    borderWidth: 2,
    borderRadius: size.corner,
  },
  unlit: { opacity: 0.35 },
});
