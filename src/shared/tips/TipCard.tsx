import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ActionButton, Badge, Card, CardHeading, Text} from '../components';
import {useServices} from '../hooks';
import {TIPS, type TipId} from './catalogue';

export function TipCard({id}: {id: TipId}): ReactElement {
  const {t} = useTranslation();
  const {tips} = useServices();
  const done = useStore(tips.state, ({doneAt}) => id in doneAt);
  const title = t(`tips.tip.${id}.title`);
  return (
    <Card testID="tip">
      <CardHeading icon={TIPS[id].icon} tone={done ? 'good' : 'accent'}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </CardHeading>
      <Text>{t(`tips.tip.${id}.text`)}</Text>
      {done ? (
        <Badge tone="good" icon="check" label={t('tips.done')} />
      ) : (
        <ActionButton
          variant="tinted"
          label={t('tips.gotIt')}
          aria-label={t('tips.gotItFor', {title})}
          action={() => tips.markDone(id)}
        />
      )}
    </Card>
  );
}
