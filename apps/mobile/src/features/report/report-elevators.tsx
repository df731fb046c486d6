import {
  byUrgency,
  isStillOpen,
  labelIn,
  urgencyOf,
  type Report,
  type ReportElevator,
  type ReportLine,
  type ReportMedia,
} from '@emt/domain';
import { answerText } from '@emt/i18n';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Inline, Row, Rows, Section, space, Stack, Text, Touchable } from '../../design';
import { useLanguage } from '../../hooks';
import { headingOf } from '../checklist/wording';
import { ElevatorBadges } from '../elevator/elevator-badges';
import { FindingFacts, severityLooks, StillOpen } from '../findings/finding-facts';
import { useGradually } from '../visit/pacing';

const Line = memo(function Line({ item, value, healthy }: ReportLine): ReactNode {
  const wording = useLanguage();
  const answer = value === null ? wording.t('preview.unanswered') : answerText(item, value, wording);
  return (
    <Inline wrap style={styles.line}>
      <Text style={styles.question}>{labelIn(item.label, wording.language)}</Text>
      {healthy ? (
        <Text strong={value !== null} color={value === null ? 'quiet' : 'ink'}>
          {answer}
        </Text>
      ) : (
        <Badge {...severityLooks.repair} label={answer} />
      )}
    </Inline>
  );
});

function Lines({ lines }: { lines: readonly ReportLine[] }): ReactNode {
  const { language } = useLanguage();
  const drawn = useGradually(lines.length, 8);
  return (
    <Stack gap="md" style={styles.lines}>
      {lines.slice(0, drawn).map((line, index) => {
        const heading = headingOf(line.item, lines[index - 1]?.item, language);
        return (
          <Fragment key={line.item.key}>
            {heading !== null && (
              <Text variant="caption" strong color="brand">
                {heading}
              </Text>
            )}
            <Line {...line} />
          </Fragment>
        );
      })}
    </Stack>
  );
}

interface ElevatorPlateProps {
  elevator: ReportElevator;
  media: readonly ReportMedia[];
}

const ElevatorPlate = memo(function ElevatorPlate({ elevator, media }: ElevatorPlateProps): ReactNode {
  const { t } = useLanguage();
  const [open, setOpen] = useState(false);
  const { label, checklist, scan, outOfService } = elevator;
  const findings = [...elevator.findings].sort(byUrgency);
  const done = checklist.filter((line) => line.value !== null).length;
  const unsafe = findings.some(({ severity, fixedAt }) => severity === 'unsafe' && fixedAt === null);
  return (
    <Rows>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row
          title={label}
          detail={t('preview.answered', { done, total: checklist.length })}
          end={<Icon icon={open ? 'chevron-up' : 'chevron-down'} color="quiet" size={20} />}
        >
          <ElevatorBadges verified={scan !== null} outOfService={outOfService} unsafe={unsafe} />
        </Row>
      </Touchable>
      {open && <Lines lines={checklist} />}
      {findings
        .filter((finding) => !isStillOpen(finding))
        .map((finding) => (
          <FindingFacts key={finding.id} finding={finding} fixed={finding.fixedAt !== null} media={media} />
        ))}
      {findings.some(isStillOpen) && <StillOpen findings={findings.filter(isStillOpen)} />}
    </Rows>
  );
});

const worstOf = ({ findings }: ReportElevator): number => Math.max(0, ...findings.map(urgencyOf));

/**
 * Each elevator with its findings, the gravest first. Its answers unfold on a tap, so a tower's thousand are never
 * drawn at once.
 */
export function ReportElevators({ report }: { report: Report }): ReactNode {
  const { t } = useLanguage();
  const elevators = [...report.elevators].sort((a, b) => worstOf(b) - worstOf(a));
  const drawn = useGradually(elevators.length, 3);
  return (
    <Section title={t('preview.elevators')}>
      {elevators.slice(0, drawn).map((elevator) => (
        <ElevatorPlate key={`${report.taskId} ${elevator.id}`} elevator={elevator} media={report.media} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { padding: space.gutter },
  line: { alignItems: 'flex-start', rowGap: 0 },
  question: { flexGrow: 1, flexBasis: '55%' },
});
