import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {PLAN_LIMITS, recipientsOnPlan} from '@kithbell/contract/plans';
import {otherAdults} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {getsPromptAlerts} from '../../services/coverage/health';
import {
  Avatar,
  Button,
  ChoiceRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Text,
  useToast,
} from '../../shared/components';
import {useAction, useHousehold, useServices} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';

export function Recipients({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const {setTrustedRecipients} = useServices().family;
  const household = useHousehold();
  const {family, me, isAdmin} = household;
  const {unlock} = useUpgrade();
  const toast = useToast();
  const chosen = member.trustedRecipientIds;
  const alerted = recipientsOnPlan(chosen, family.planId);
  const adults = otherAdults(household, member.id).filter(
    ({id}) => isAdmin || alerted.includes(id),
  );
  const save = useAction((ids: string[]) =>
    unlock('moreRecipients', () => setTrustedRecipients(member.id, ids)),
  );

  function toggle(adultId: string): void {
    const others = chosen.filter(id => id !== adultId);
    if (!chosen.includes(adultId)) {
      save.run([...chosen, adultId]);
    } else if (others.length > 0) {
      save.run(others);
    } else {
      toast({message: t('family.recipients.keepOne')});
    }
  }

  if (adults.length === 0) {
    return (
      <Section title={t('family.recipients.title')}>
        <Notice tone="neutral" message={t('family.recipients.nobody')} />
      </Section>
    );
  }
  // With room for only one, ticking and unticking could never change who it is.
  const canOnlySwap = isAdmin && PLAN_LIMITS[family.planId].recipients === 1;
  const swaps = canOnlySwap
    ? adults.filter(({id}) => !alerted.includes(id))
    : [];
  const when = member.mode === 'essentials' ? 'whenAsked' : 'whenAtRisk';
  const whose = member.id === me.id ? 'own' : 'other';
  return (
    <Section
      title={t('family.recipients.title')}
      hint={t(`family.recipients.${when}.${whose}`, {
        name: member.displayName,
      })}>
      <RowGroup>
        {adults.map(({id, displayName, role}) => {
          const alwaysTold = role === 'admin' && member.mode === 'kid';
          const locked = chosen.includes(id) && !alerted.includes(id);
          const row = {
            title: displayName,
            subtitle: alwaysTold ? t('family.recipients.always') : undefined,
            leading: <Avatar name={displayName} />,
            badge: locked
              ? {icon: 'lock' as const, label: t('family.recipients.locked')}
              : undefined,
            children: !getsPromptAlerts(household, id) && (
              <Text variant="caption" color="warning">
                {t('family.recipients.slow')}
              </Text>
            ),
          };
          return isAdmin ? (
            <ChoiceRow
              key={id}
              {...row}
              multiple
              selected={chosen.includes(id)}
              disabled={save.busy}
              onPress={() => toggle(id)}
            />
          ) : (
            <Row key={id} {...row} />
          );
        })}
      </RowGroup>
      {swaps.map(({id, displayName: name}) => (
        <Button
          key={id}
          variant="outlined"
          label={t('family.recipients.instead', {name})}
          disabled={save.busy}
          onPress={() => save.run([id])}
        />
      ))}
    </Section>
  );
}
