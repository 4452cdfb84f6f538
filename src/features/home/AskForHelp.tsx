import type {ReactElement} from 'react';
import {otherAdults} from '@kithbell/contract/roster';
import {HOUR} from '@kithbell/contract/time';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  ActionButton,
  ActionRow,
  Icon,
  Stack,
  Text,
  Touchable,
} from '../../shared/components';
import {useAction, useHousehold, useNow, useServices} from '../../shared/hooks';
import {makeStyles, radius, space} from '../../shared/theme';
import {ReplyNotice} from '../../shared/verdict/ReplyNotice';

const FOLLOW_FOR = 6 * HOUR;

function CallAdult({
  memberId,
  name,
}: {
  memberId: string;
  name: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {lists, core} = useServices();
  const number = useStore(lists.state, () => lists.numberOf(memberId));
  return number ? (
    <ActionButton
      variant="tinted"
      icon="phone"
      label={t('home.kid.call', {name})}
      action={() => core.ports.handoff.dial(number)}
    />
  ) : null;
}

export function AskForHelp(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {alerts} = useServices();
  const household = useHousehold();
  const now = useNow();
  const ask = useAction(() => alerts.signal('help'));
  const recent = useStore(alerts.state, inbox =>
    inbox.alerts.find(
      ({kind, createdAt}) => kind === 'help' && now - createdAt < FOLLOW_FOR,
    ),
  );
  return (
    <Stack>
      <Touchable aria-busy={ask.busy} onPress={ask.run} style={styles.button}>
        <Icon name="bell" color="onAccent" size={64} />
        <Text variant="display" color="onAccent" center>
          {t('home.kid.ask')}
        </Text>
        {/* It gives way, so that with large text the reply is still in sight. */}
        {!recent && (
          <Text color="onAccent" center>
            {t('home.kid.askLine')}
          </Text>
        )}
      </Touchable>
      {recent && <ReplyNotice alertId={recent.id} />}
      <ActionRow>
        {otherAdults(household, household.me.id).map(({id, displayName}) => (
          <CallAdult key={id} memberId={id} name={displayName} />
        ))}
      </ActionRow>
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 32,
    borderRadius: radius.xl,
    backgroundColor: colors.accent,
  },
}));
