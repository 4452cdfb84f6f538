import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation, useParams} from '../../navigation/routes';
import {Button, Screen} from '../../shared/components';
import {TipCard} from '../../shared/tips/TipCard';

export function TipScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {tipId} = useParams<'Tip'>();
  return (
    <Screen title={t('tips.one')}>
      <TipCard id={tipId} />
      <Button
        variant="quiet"
        label={t('tips.seeAll')}
        onPress={() => navigation.replace('Tips')}
      />
    </Screen>
  );
}
