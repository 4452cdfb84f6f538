import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Appear, Button, Point, Section} from '../../shared/components';
import {useDates, useServices} from '../../shared/hooks';
import {TipOfTheDay} from '../../shared/tips/TipOfTheDay';
import {ChannelCards} from './ChannelCards';
import {FamilyNeeds} from './FamilyNeeds';
import {LatestAnswer} from './LatestAnswer';
import {NextSteps} from './NextSteps';
import {protectionSummary} from './protectionSummary';
import {Reminders} from './Reminders';
import {StatusCard} from './StatusCard';
import {TodayCounts} from './TodayCounts';

export function AdultHome(): ReactElement {
  const {t} = useTranslation();
  const {coverage, reputation} = useServices();
  const navigation = useAppNavigation();
  const dates = useDates();
  const summary = useStore(coverage.state, protectionSummary);
  const updatedAt = useStore(
    reputation.state,
    state => state.watchListUpdatedAt,
  );
  return (
    <>
      <Appear>
        <StatusCard summary={summary} />
      </Appear>
      <Reminders />
      <LatestAnswer />
      <FamilyNeeds />
      <Appear order={1}>
        <Button
          icon="search"
          label={t('check.title')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Check'})}
        />
      </Appear>
      <Appear order={2}>
        <TodayCounts />
      </Appear>
      <Appear order={3}>
        <Section title={t('home.channels')}>
          <ChannelCards />
          <Point icon="refresh" variant="caption">
            {updatedAt === null
              ? t('home.watchList.never')
              : t('home.watchList.updated', {when: dates.ago(updatedAt)})}
          </Point>
        </Section>
      </Appear>
      <NextSteps />
      <TipOfTheDay />
    </>
  );
}
