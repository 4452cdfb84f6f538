import {type ReactElement} from 'react';
import {MAX_LABEL_LENGTH} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {formatNumber, parseNumber} from '../../domain/numbers';
import type {PickedContact} from '../../ports/Phone';
import {
  Button,
  ErrorState,
  Row,
  RowGroup,
  Sheet,
  Text,
  TextField,
} from '../components';
import {useCheckedField, useParsedField} from '../forms/useField';
import {useForm} from '../forms/useForm';
import {useAction, useRegion, useServices} from '../hooks';
import {useUntrustedRelatives} from './useUntrustedRelatives';

interface Props {
  visible: boolean;
  memberId: string;
  intro?: string;
  /** A number that is already known, so that only its name is asked for. */
  e164?: string;
  onClose: () => void;
  onTrusted?: () => void;
}

/** Adds a trusted number. What was typed is still there when it opens again. */
export function TrustSheet({
  visible,
  memberId,
  intro,
  e164,
  onClose,
  onTrusted,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {core, lists} = useServices();
  const region = useRegion();
  const relatives = useUntrustedRelatives(memberId);
  const numberField = useParsedField(text =>
    e164 ? {value: e164} : parseNumber(text, region),
  );
  const nameField = useCheckedField(value => ({value}));

  function fill({name, number}: PickedContact): void {
    numberField.props.onChangeText(number);
    nameField.props.onChangeText([...name].slice(0, MAX_LABEL_LENGTH).join(''));
  }
  async function trust({name, number}: PickedContact): Promise<void> {
    await lists.trust(memberId, number, name);
    fill({name: '', number: ''});
    onClose();
    onTrusted?.();
  }
  const form = useForm({number: numberField, name: nameField}, trust);
  const trustRelative = useAction(trust, {inline: true});
  const pick = useAction(
    async () => {
      const contact = await core.ports.handoff.pickContact();
      if (contact) {
        fill(contact);
      }
    },
    {inline: true},
  );
  const error = form.error ?? trustRelative.error ?? pick.error;

  return (
    <Sheet
      visible={visible}
      title={e164 ? formatNumber(e164, region) : t('family.trusted.add')}
      onClose={onClose}>
      {intro ? <Text>{intro}</Text> : null}
      {!e164 && (
        <>
          <RowGroup>
            {relatives.map(({id, name, number}) => (
              <Row
                key={id}
                icon="personAdd"
                title={t('family.trusted.relative', {name})}
                subtitle={formatNumber(number, region)}
                disabled={trustRelative.busy}
                onPress={() => trustRelative.run({name, number})}
              />
            ))}
            <Row
              icon="contacts"
              title={t('family.trusted.fromContacts')}
              onPress={pick.run}
            />
          </RowGroup>
          <TextField
            {...form.input('number')}
            label={t('family.trusted.number')}
            inputMode="tel"
            autoComplete="off"
          />
        </>
      )}
      <TextField
        {...form.input('name')}
        label={t('family.trusted.label')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
      />
      {error && <ErrorState message={error} />}
      <Button
        label={t('family.trusted.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
