import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Point, Row, RowGroup, Section} from '../../shared/components';

export function CheckIntro(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('check.intro.title')}>
      <RowGroup>
        <Row
          icon="family"
          title={t('check.intro.community')}
          subtitle={t('check.intro.communityLine')}
        />
        <Row
          icon="bank"
          title={t('check.intro.verified')}
          subtitle={t('check.intro.verifiedLine')}
        />
        <Row
          icon="sparkle"
          title={t('check.intro.model')}
          subtitle={t('check.intro.modelLine')}
        />
      </RowGroup>
      <Point icon="lock" variant="caption">
        {t('check.intro.privacy')}
      </Point>
    </Section>
  );
}
