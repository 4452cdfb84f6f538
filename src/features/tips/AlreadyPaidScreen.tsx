import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  CardHeading,
  Notice,
  Screen,
  Text,
} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {ReplyNotice} from '../../shared/verdict/ReplyNotice';

const STEPS = [
  ['stop', 'block'],
  ['money', 'card'],
  ['code', 'key'],
  ['app', 'computer'],
  ['report', 'flag'],
] as const;

export function AlreadyPaidScreen(): ReactElement {
  const {t} = useTranslation();
  const {me} = useHousehold();
  return (
    <Screen title={t('tips.paid.title')}>
      <Notice
        icon="heart"
        title={t('tips.paid.calm')}
        message={t('tips.paid.intro')}
      />
      {me.trustedRecipientIds.length > 0 && <TellFamily />}
      {STEPS.map(([step, icon]) => (
        <Card key={step}>
          <CardHeading icon={icon}>
            <Text variant="heading" role="heading" aria-level={2}>
              {t(`tips.paid.${step}.title`)}
            </Text>
          </CardHeading>
          <Text>{t(`tips.paid.${step}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

function TellFamily(): ReactElement {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const [alertId, setAlertId] = useState<string | null>(null);
  return alertId ? (
    <ReplyNotice alertId={alertId} />
  ) : (
    <ActionButton
      variant="filled"
      icon="family"
      label={t('tips.paid.tellFamily')}
      action={async () => setAlertId(await alerts.signal('help'))}
    />
  );
}
