import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {
  ChoiceRow,
  EmptyState,
  ListScreen,
  TextField,
} from '../../shared/components';
import {useAction, useHousehold, useServices} from '../../shared/hooks';
import {findRegions, listRegions} from './regions';

export function RegionScreen(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {goBack} = useAppNavigation();
  const {isKid} = useHousehold();
  const {language, region} = useStore(settings.state);
  const [query, setQuery] = useState('');
  const regions = useMemo(
    () => listRegions(language, region),
    [language, region],
  );
  const choose = useAction((code: string) => {
    goBack();
    return settings.update({region: code});
  });
  return (
    <ListScreen
      title={t('settings.region.title')}
      header={
        <TextField
          hideLabel
          icon="search"
          label={t('settings.region.search')}
          placeholder={t('settings.region.search')}
          hint={t('settings.region.hint')}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      }
      items={findRegions(regions, query)}
      keyOf={({code}) => code}
      renderItem={({code, label}) => (
        <ChoiceRow
          title={label}
          selected={code === region}
          disabled={isKid}
          onPress={() => choose.run(code)}
        />
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('settings.region.none.title')}
          message={t('settings.region.none.message')}
        />
      }
    />
  );
}
