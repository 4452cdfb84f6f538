import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {Card, Icon, Stack, Text} from '../../shared/components';
import {useAnnouncement} from '../../shared/hooks';
import {useColors, useLargeText} from '../../shared/theme';

const RING_SIZE = 72;

interface Props {
  done: number;
  total: number;
}

export function ProgressCard({done, total}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const beside = !useLargeText();
  const finished = done === total;
  const tone = finished ? 'good' : 'accent';
  const figures = t('tips.progress', {done, total});
  useAnnouncement(figures);
  return (
    <Card tone={tone}>
      <Stack row={beside} gap="lg">
        <View
          accessible
          role="progressbar"
          aria-label={t('tips.title')}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.ring}>
          <Circle
            animated={false}
            progress={done / total}
            size={RING_SIZE}
            thickness={8}
            borderWidth={0}
            strokeCap={done > 0 ? 'round' : 'butt'}
            color={colors[tone]}
            unfilledColor={colors.card}
            fill="none"
          />
          <Stack center style={StyleSheet.absoluteFill}>
            <Icon name={finished ? 'check' : 'bulb'} color={tone} size={28} />
          </Stack>
        </View>
        <Stack grow={beside} gap="xs">
          <Text variant="figure">{figures}</Text>
          <Text>{t(finished ? 'tips.allDone' : 'tips.keepGoing')}</Text>
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ring: {width: RING_SIZE}});
