import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Banner, Button, filled, Screen, size, space, useTheme, type Tone } from '../../design';
import { useLanguage, usePlatform, type Wording } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { nextWork, progressOf } from '../visit/progress';
import { stepIcons, useSteps } from '../visit/steps';
import { useTask } from '../visit/task-scope';
import { CameraGate } from './camera-gate';
import { useScanning, type Verdict } from './scanning';

/** Long enough to read which elevator matched. */
const matchShownMs = 900;

function noticeOf(
  { result, elevatorLabel: elevator }: Verdict,
  { t }: Wording,
): { tone: Tone; title: string; detail?: string } {
  if (result === 'match') return { tone: 'good', title: t('scan.match', { elevator }) };
  if (result === 'again') return { tone: 'brand', title: t('scan.again', { elevator }) };
  return {
    tone: 'caution',
    title: t(result === 'mismatch' ? 'failure.unknown_elevator' : 'scan.unknown'),
    detail: t('scan.tryAnother'),
  };
}

function Sights(): ReactNode {
  const { colors } = useTheme();
  const corners = 'M4 24V4H24M76 4H96V24M96 76V96H76M24 96H4V76';
  return (
    <View aria-hidden style={styles.sights}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={corners} stroke={colors.window} strokeWidth={3.5} />
        <Path d={corners} stroke={colors.indicator} strokeWidth={2} />
      </Svg>
    </View>
  );
}

function Scanning({ onError }: { onError: () => void }): ReactNode {
  const { camera, vibrate } = usePlatform();
  const wording = useLanguage();
  const { t } = wording;
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const { file } = useTask();
  const { take } = useSteps();
  const { onCode, verdict } = useScanning();
  const [torch, setTorch] = useState(false);
  const { elevators } = progressOf(file);
  const { scanId, result } = verdict ?? {};

  const moveOn = useEffectEvent(() => {
    const work = nextWork(file, verdict?.elevatorId);
    if (work) take(work);
    else navigation.goBack();
  });

  useEffect(() => {
    if (result && result !== 'again') vibrate(result === 'match' ? 'success' : 'failure');
  }, [scanId, result, vibrate]);

  useEffect(() => {
    if (result !== 'match' || !focused) return;
    const timer = setTimeout(() => moveOn(), matchShownMs);
    return () => clearTimeout(timer);
  }, [result, focused]);

  return (
    <Screen
      title={t('step.scan')}
      subtitle={
        elevators.length === 1
          ? elevators[0]?.label
          : t('preview.progress', {
              done: elevators.filter(({ verified }) => verified).length,
              total: elevators.length,
            })
      }
      scroll={false}
      footer={
        <>
          <Button
            kind="plain"
            label={t('scan.noLabel')}
            onPress={() => navigation.replace('Hold', { taskId: file.id, reason: 'label_damaged' })}
          />
          <Button
            icon={torch ? 'flashlight-off' : 'flashlight'}
            label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </>
      }
    >
      <View style={[styles.stage, filled(colors.window)]}>
        {focused && <camera.Scanner torch={torch} onCode={onCode} onError={onError} />}
        <Sights />
        <View style={styles.notice}>
          {verdict ? (
            <Banner {...noticeOf(verdict, wording)} />
          ) : (
            <Banner tone="quiet" icon={stepIcons.scan} title={t('scan.aim')} />
          )}
        </View>
      </View>
    </Screen>
  );
}

/** The camera is the only way in: a code that could be typed would prove nothing. */
export function ScanScreen(): ReactNode {
  const { t } = useLanguage();
  return <CameraGate title={t('step.scan')}>{(onError) => <Scanning onError={onError} />}</CameraGate>;
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  sights: { flex: 1, width: 240, marginTop: space.gutter },
  notice: { width: '100%', maxWidth: size.column, padding: space.gutter },
});
