import { labelIn, type ReportFinding, type ReportMedia, type Severity } from '@emt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge, Badges, Fact, Row, Stack, Text, type BadgeLook } from '../../design';
import { useLanguage } from '../../hooks';
import { answerText } from '../checklist/wording';
import { Gallery } from '../media/gallery';

export const severityLooks: Record<Severity, BadgeLook> = {
  advisory: { icon: Info, tone: 'brand' },
  repair: { icon: Wrench, tone: 'caution' },
  unsafe: { icon: OctagonAlert, tone: 'danger' },
};

interface FindingFactsProps {
  finding: Omit<ReportFinding, 'earlier' | 'fixedAt'>;
  fixed: boolean;
  /** The task's media, among which are this finding's photos. */
  media: readonly ReportMedia[];
  children?: ReactNode;
}

/** One finding, as a row. */
export function FindingFacts({ finding, fixed, media, children }: FindingFactsProps): ReactNode {
  const wording = useLanguage();
  const { t, format, language } = wording;
  const { id, answer, component, severity, note, partNeeded, at } = finding;
  return (
    <Row
      title={answer ? labelIn(answer.label, language) : t(`component.${component ?? 'other'}`)}
      detail={format.date(at)}
    >
      <Stack>
        <Badges>
          <Badge {...severityLooks[severity]} label={t(`severity.${severity}`)} />
          {answer && <Badge label={answerText(answer, answer.value, wording)} />}
          {fixed && <Badge icon={CircleCheck} tone="good" label={t('findings.fixed')} />}
        </Badges>
        {note !== '' && <Text selectable>{note}</Text>}
        {partNeeded !== '' && <Fact label={t('findings.partNeeded')} value={partNeeded} />}
        <Gallery items={media.filter((item) => item.findingId === id)} />
        {children}
      </Stack>
    </Row>
  );
}
