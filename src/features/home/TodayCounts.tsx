import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {CAPABILITIES} from '../../domain/capabilities';
import {useAppNavigation} from '../../navigation/routes';
import {Card, Point, Section, Stack, Text} from '../../shared/components';
import {useServices} from '../../shared/hooks';
import {space, useLargeText} from '../../shared/theme';

const COUNTS = [
  ['call', 'blockedCalls'],
  ['sms', 'flaggedTexts'],
  ['web', 'stoppedPages'],
] as const;

export function TodayCounts(): ReactElement {
  const {t} = useTranslation();
  const {activity, core} = useServices();
  const {today, status} = useStore(activity.state);
  const navigation = useAppNavigation();
  const largeText = useLargeText();
  const {channels} = CAPABILITIES[core.ports.phone.platform];
  return (
    <Section title={t('common.time.today')}>
      <Stack row={!largeText} gap="sm" style={styles.tiles}>
        {COUNTS.map(([channel, name]) => {
          const known = channels[channel].observed && status === 'ready';
          return (
            <Card
              key={name}
              testID={`count-${channel}`}
              style={largeText ? styles.line : styles.tile}
              onPress={() => navigation.navigate('Activity', {channel})}>
              <Text
                variant="title"
                style={styles.count}
                color={known && today[name] > 0 ? 'accent' : 'secondary'}>
                {known ? today[name] : '–'}
              </Text>
              <Text variant="caption" center={!largeText}>
                {t(`home.today.${name}`)}
              </Text>
            </Card>
          );
        })}
      </Stack>
      {!channels.call.observed && (
        <Point icon="info" variant="caption">
          {t('coverage.notReported')}
        </Point>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  line: {flexDirection: 'row', alignItems: 'center'},
  count: {flexShrink: 0},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: space.md,
  },
});
