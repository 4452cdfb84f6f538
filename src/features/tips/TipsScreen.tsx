import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ListScreen} from '../../shared/components';
import {useServices} from '../../shared/hooks';
import {tipsFor} from '../../shared/tips/catalogue';
import {TipCard} from '../../shared/tips/TipCard';
import {useReader} from '../../shared/tips/useReader';
import {ProgressCard} from './ProgressCard';

export function TipsScreen(): ReactElement {
  const {t} = useTranslation();
  const {doneAt} = useStore(useServices().tips.state);
  const ids = tipsFor(useReader());
  const done = ids.filter(id => id in doneAt).length;
  return (
    <ListScreen
      title={t('tips.title')}
      header={<ProgressCard done={done} total={ids.length} />}
      items={ids}
      keyOf={id => id}
      renderItem={id => <TipCard id={id} />}
      empty={null}
    />
  );
}
