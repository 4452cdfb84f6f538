import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScamTopic} from '../../domain/types';
import {useAppNavigation} from '../../navigation/routes';
import {Row, RowGroup} from '../components';
import {tipForTopic, TIPS} from './catalogue';
import {useReader} from './useReader';

/** Under a Scam verdict: the tip that fits it, and help for an adult who has already fallen for it. */
export function TipLinks({topic}: {topic: ScamTopic}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const reader = useReader();
  const tipId = tipForTopic(topic, reader);
  return (
    <RowGroup>
      <Row
        icon={TIPS[tipId].icon}
        title={t(`tips.tip.${tipId}.title`)}
        subtitle={t('tips.fitting')}
        onPress={() => navigate('Tip', {tipId})}
      />
      {reader === 'adult' && (
        <Row
          icon="help"
          title={t('home.more.AlreadyPaid.title')}
          subtitle={t('home.more.AlreadyPaid.line')}
          onPress={() => navigate('AlreadyPaid')}
        />
      )}
    </RowGroup>
  );
}
