import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {Row} from '../components';

export function FinishLinkingRow({why}: {why: string}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Row
      icon="link"
      tone="warning"
      title={t('home.unlinked.title')}
      subtitle={why}
      onPress={() => navigate('LinkPhone')}
    />
  );
}
