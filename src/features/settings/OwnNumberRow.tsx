import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber, parseNumber} from '../../domain/numbers';
import {
  Button,
  ErrorState,
  Row,
  Sheet,
  TextField,
} from '../../shared/components';
import {useParsedField} from '../../shared/forms/useField';
import {useForm} from '../../shared/forms/useForm';
import {
  useAction,
  useHousehold,
  useRegion,
  useServices,
} from '../../shared/hooks';
import {useEntries} from '../../shared/lists/useEntries';
import {useRemoveEntries} from '../../shared/lists/useRemoveEntries';

export function OwnNumberRow(): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {me} = useHousehold();
  const region = useRegion();
  const entries = useEntries('ownNumber', me.id);
  const remove = useAction(useRemoveEntries());
  const field = useParsedField(text => parseNumber(text, region));
  const [editing, setEditing] = useState(false);
  const number = lists.numberOf(me.id);
  const written = number ? formatNumber(number, region) : '';

  function edit(): void {
    field.props.onChangeText(field.props.value || written);
    setEditing(true);
  }
  function finish(): void {
    field.props.onChangeText('');
    setEditing(false);
  }
  // Only real typing is kept: the saved number would be misread after a change of region.
  const close = (): void =>
    field.props.value === written ? finish() : setEditing(false);
  const form = useForm({e164: field}, async ({e164}) => {
    await lists.setOwnNumber(e164);
    finish();
  });

  return (
    <>
      <Row
        icon="phone"
        title={t('settings.number.title')}
        subtitle={written || t('settings.number.none')}
        onPress={edit}
      />
      <Sheet
        visible={editing}
        title={t('settings.number.title')}
        onClose={close}>
        <TextField
          {...form.input('e164')}
          autoFocus
          label={t('family.trusted.number')}
          hint={t('onboarding.person.numberHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        {form.error && <ErrorState message={form.error} />}
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
        {number && (
          <Button
            variant="quiet"
            tone="danger"
            label={t('settings.number.remove')}
            onPress={() => {
              finish();
              remove.run(entries);
            }}
          />
        )}
      </Sheet>
    </>
  );
}
