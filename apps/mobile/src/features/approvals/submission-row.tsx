import { subjectOf } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Badges, edged, Icon, Row, size, Stack, Text, Touchable, useTheme } from '../../design';
import { useLanguage } from '../../hooks';
import { submittedAtOf } from '../tasks/day';
import { VisitTypeBadge } from '../tasks/task-badges';
import { exceptionLooks } from './exception-looks';
import type { Submission } from './queue';

interface SubmissionRowProps {
  submission: Submission;
  selected: boolean;
  onOpen: () => void;
  /** Whether a clean task goes with those that are approved together. */
  ticked: boolean;
  onTick: () => void;
}

export function SubmissionRow({
  submission: { file, exceptions, clean },
  selected,
  onOpen,
  ticked,
  onTick,
}: SubmissionRowProps): ReactNode {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  const { client, technicianName, visitType } = subjectOf(file);
  return (
    <View style={styles.row}>
      {clean && (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={client.name}
          onPress={onTick}
          style={[styles.tick, edged(colors.edge)]}
        >
          <Icon icon={ticked ? 'square-check' : 'square'} color={ticked ? 'brand' : 'quiet'} size={26} />
        </Touchable>
      )}
      <Stack grow>
        <Row title={client.name} detail={technicianName} selected={selected} onPress={onOpen}>
          <Text variant="caption" color="quiet">
            {format.dateTime(submittedAtOf(file))}
          </Text>
          {(exceptions.length > 0 || visitType !== 'routine') && (
            <Badges>
              {exceptions.map((exception) => (
                <Badge key={exception} {...exceptionLooks[exception]} label={t(`exception.${exception}`)} />
              ))}
              {visitType !== 'routine' && <VisitTypeBadge visitType={visitType} />}
            </Badges>
          )}
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: {
    width: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: size.hairline,
  },
});
