import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CheckEvent} from '../../domain/types';
import {Badge, CardHeading, Point, Stack, Text} from '../components';
import {useDates, useRegion} from '../hooks';
import {
  describeEventSubject,
  describeFreshness,
  describeHeadline,
  describeNextStep,
  describeReasons,
  describeSources,
  describeVerdict,
} from '../i18n/describeVerdict';
import {makeStyles, radius, space, useColors} from '../theme';
import {VERDICT_LOOK} from './looks';

export function VerdictCard({event}: {event: CheckEvent}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dates = useDates();
  const region = useRegion();
  const {result} = event;
  const {icon, tone} = VERDICT_LOOK[result.verdict];
  const reasons = describeReasons(t, result, dates, region);
  const sources = describeSources(t, result);
  const freshness = describeFreshness(t, result, dates);
  return (
    <View testID="verdict" style={[styles.card, {borderColor: colors[tone]}]}>
      <Stack style={[styles.block, {backgroundColor: colors[`${tone}Tint`]}]}>
        <CardHeading icon={icon} tone={tone}>
          <Text variant="figure" role="heading" aria-level={2} color={tone}>
            {describeVerdict(t, result.verdict)}
          </Text>
          <Text variant="tag">{describeEventSubject(t, event, region)}</Text>
        </CardHeading>
        <Stack gap="xs">
          <Text variant="heading">{describeHeadline(t, result)}</Text>
          <Text color="heading">{describeNextStep(t, result)}</Text>
        </Stack>
      </Stack>
      <Stack gap="sm" style={styles.block}>
        <Text variant="label">{t('check.why')}</Text>
        {reasons.map(reason => (
          <Point key={reason} icon="bullet" color={tone}>
            {reason}
          </Point>
        ))}
        {sources && <Text variant="caption">{sources}</Text>}
        {result.offline && (
          <Badge icon="offline" label={t('verdict.offline')} />
        )}
        {freshness && <Text variant="caption">{freshness}</Text>}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  block: {padding: space.lg},
}));
