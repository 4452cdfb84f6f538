import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Point, Section} from '../../shared/components';

export function WhoSeesWhat(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('linking.join.whoSees')}>
      <Card>
        <Point icon="family" color="accent" variant="caption">
          {t('linking.join.sees')}
        </Point>
        <Point icon="bell" color="accent" variant="caption">
          {t('linking.join.alerts')}
        </Point>
        <Point icon="lock" color="accent" variant="caption">
          {t('linking.join.never')}
        </Point>
        <Point icon="warning" color="warning" variant="caption">
          {t('linking.join.trust')}
        </Point>
      </Card>
    </Section>
  );
}
