import {useState, type ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {phonesOf} from '@kithbell/contract/roster';
import {MODES, type Mode} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {
  ChoiceRow,
  RowGroup,
  Text,
  useConfirm,
  type BadgeProps,
} from '../components';
import {useAction, useHousehold, useServices} from '../hooks';
import {deliveryBadge} from '../lists/deliveryBadge';
import {kidModeGaps} from './kidModeGaps';
import {modeDelivery} from './modeDelivery';
import {TrustSheet} from './TrustSheet';

/** For the admin. */
export function ModePicker({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const household = useHousehold();
  const confirm = useConfirm();
  const [needsNumber, setNeedsNumber] = useState(false);
  const [asked, setAsked] = useState(member.mode);
  const name = member.displayName;
  const setMode = useAction((mode: Mode) => {
    setAsked(mode);
    return family.setMode(member.id, mode);
  });

  const agreesTo = (change: 'enterKid' | 'leaveKid'): Promise<boolean> =>
    confirm({
      title: t(`family.mode.${change}.title`, {name}),
      message: t(`family.mode.${change}.message`, {name}),
      confirmLabel: t(`family.mode.${change}.yes`),
    });

  async function choose(mode: Mode): Promise<void> {
    if (mode === member.mode) {
      return;
    }
    if (mode === 'kid' && member.trustedNumberCount === 0) {
      return setNeedsNumber(true);
    }
    const concernsChild = mode === 'kid' || member.mode === 'kid';
    if (
      !concernsChild ||
      (await agreesTo(mode === 'kid' ? 'enterKid' : 'leaveKid'))
    ) {
      setMode.run(mode);
    }
  }

  const modes = MODES.filter(mode => mode !== 'kid' || member.role !== 'admin');
  const kidGaps = kidModeGaps(phonesOf(household, member.id));
  const badges: Partial<Record<Mode, BadgeProps>> = {
    [member.mode]: deliveryBadge(t, modeDelivery(household, member)),
    ...(setMode.busy && {[asked]: {label: t('family.mode.saving')}}),
  };
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('family.mode.title')}>
        {modes.map(mode => (
          <ChoiceRow
            key={mode}
            title={t(`family.mode.${mode}.name`)}
            subtitle={t(`family.mode.${mode}.line`)}
            selected={mode === member.mode}
            badge={badges[mode]}
            disabled={setMode.busy}
            onPress={() => choose(mode)}>
            {mode === 'kid' &&
              kidGaps.map(limit => (
                <Text key={limit} variant="tag" color="warning">
                  {t(`coverage.limit.${limit}.title`)}
                </Text>
              ))}
          </ChoiceRow>
        ))}
      </RowGroup>
      <TrustSheet
        visible={needsNumber}
        memberId={member.id}
        intro={t('family.trusted.first', {name})}
        onClose={() => setNeedsNumber(false)}
        onTrusted={() => setMode.run('kid')}
      />
    </>
  );
}
