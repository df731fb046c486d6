import { labelIn, type ReportFinding, type ReportMedia, type Severity } from '@emt/domain';
import { answerText } from '@emt/i18n';
import type { ReactNode } from 'react';
import { Badge, Badges, Fact, Inline, Row, Stack, Text, type BadgeLook } from '../../design';
import { useLanguage, type Wording } from '../../hooks';
import { Gallery } from '../media/gallery';

export const severityLooks: Record<Severity, BadgeLook> = {
  advisory: { icon: 'info', tone: 'brand' },
  repair: { icon: 'wrench', tone: 'caution' },
  unsafe: { icon: 'octagon-alert', tone: 'danger' },
};

interface FindingFactsProps {
  finding: Omit<ReportFinding, 'earlier' | 'fixedAt'>;
  fixed: boolean;
  /** The task's media, among which are this finding's photos. */
  media: readonly ReportMedia[];
  children?: ReactNode;
}

const titleOf = ({ answer, component }: FindingFactsProps['finding'], { t, language }: Wording): string =>
  answer ? labelIn(answer.label, language) : t(`component.${component ?? 'other'}`);

/** What earlier tasks left open on one elevator, a line for each. */
export function StillOpen({ findings }: { findings: readonly ReportFinding[] }): ReactNode {
  const wording = useLanguage();
  const { t } = wording;
  return (
    <Row title={t('findings.stillOpen')}>
      <Stack>
        {findings.map((finding) => (
          <Inline key={finding.id} wrap>
            <Badge {...severityLooks[finding.severity]} label={t(`severity.${finding.severity}`)} />
            <Text>{titleOf(finding, wording)}</Text>
          </Inline>
        ))}
      </Stack>
    </Row>
  );
}

/** One finding, as a row. */
export function FindingFacts({ finding, fixed, media, children }: FindingFactsProps): ReactNode {
  const wording = useLanguage();
  const { t, format } = wording;
  const { id, answer, severity, note, partNeeded, at } = finding;
  return (
    <Row title={titleOf(finding, wording)} detail={format.date(at)}>
      <Stack>
        <Badges>
          <Badge {...severityLooks[severity]} label={t(`severity.${severity}`)} />
          {answer && <Badge label={answerText(answer, answer.value, wording)} />}
          {fixed && <Badge icon="circle-check" tone="good" label={t('findings.fixed')} />}
        </Badges>
        {note !== '' && <Text selectable>{note}</Text>}
        {partNeeded !== '' && <Fact label={t('findings.partNeeded')} value={partNeeded} />}
        <Gallery items={media.filter((item) => item.findingId === id)} />
        {children}
      </Stack>
    </Row>
  );
}
