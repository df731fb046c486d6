import { limits, nameOf, type PositionFlag, type TaskFile, type Visit } from '@emt/domain';
import type { ReactNode } from 'react';
import { Badge, Badges, Row, Rows, Section, Text } from '../../design';
import { useLanguage } from '../../hooks';

function Stop({ visit, end }: { visit: Visit; end: 'arrive' | 'depart' }): ReactNode {
  const { t, format } = useLanguage();
  const [at, lat, lng, accuracyM, flags] = [
    visit[`${end}At`],
    visit[`${end}Lat`],
    visit[`${end}Lng`],
    visit[`${end}AccuracyM`],
    visit[`${end}Flags`],
  ];
  const distanceM = end === 'arrive' ? visit.distanceFromSiteM : visit.departDistanceM;
  const reasons: Record<PositionFlag, string> = {
    far: t('presence.far', { limit: limits.geofenceM }),
    poor_accuracy: t('presence.poorAccuracy', { limit: limits.accuracyM }),
    no_fix: t('presence.noFix'),
    mocked: t('presence.mocked'),
  };

  return (
    <Row
      icon={end === 'arrive' ? 'log-in' : 'log-out'}
      title={t(`presence.${end}`)}
      detail={at === null ? t('presence.stillThere') : format.dateTime(at)}
    >
      {lat !== null && lng !== null && (
        <Text selectable variant="caption" color="quiet">
          {format.coordinates({ lat, lng })}
        </Text>
      )}
      {distanceM !== null && (
        <Text variant="caption">
          {t('presence.distance', { metres: Math.round(distanceM) })}
          {accuracyM !== null && ` (${t('presence.accuracy', { metres: Math.round(accuracyM) })})`}
        </Text>
      )}
      {at !== null && (
        <Badges>
          {flags.length === 0 && <Badge icon="map-pin-check" tone="good" label={t('presence.onSite')} />}
          {flags.map((flag) => (
            <Badge key={flag} icon="triangle-alert" tone="caution" label={reasons[flag]} />
          ))}
        </Badges>
      )}
    </Row>
  );
}

function WrongClock({ clockSkewS }: Pick<Visit, 'clockSkewS'>): ReactNode {
  const { t } = useLanguage();
  const count = Math.round(Math.abs(clockSkewS) / 60);
  const skew = t(clockSkewS > 0 ? 'presence.clockAhead' : 'presence.clockBehind', { count });
  return (
    <Row
      icon="clock-alert"
      tone="caution"
      title={Math.abs(clockSkewS) > limits.clockSkewS ? skew : t('presence.clockChanged')}
    />
  );
}

/** Each trip's times and coordinates, with the reason for every flag. */
export function Presence({ file }: { file: TaskFile }): ReactNode {
  const { t } = useLanguage();
  return (
    <Section title={t('presence.title')}>
      {file.visits.length === 0 && <Text color="quiet">{t('presence.none')}</Text>}
      {file.visits.map((visit) => (
        <Rows key={visit.id}>
          {visit.by !== file.assigneeId && <Row title={nameOf(file, visit.by)} />}
          <Stop visit={visit} end="arrive" />
          <Stop visit={visit} end="depart" />
          {visit.flaggedClock && <WrongClock clockSkewS={visit.clockSkewS} />}
        </Rows>
      ))}
    </Section>
  );
}
