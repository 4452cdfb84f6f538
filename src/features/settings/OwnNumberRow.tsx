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
import {
  useAction,
  useHousehold,
  useRegion,
  useServices,
} from '../../shared/hooks';
import {useEntries} from '../../shared/lists/useEntries';
import {useRemoveEntries} from '../../shared/verdict/useRemoveEntries';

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
  const save = useAction(
    async () => {
      const e164 = field.read();
      if (e164) {
        await lists.setOwnNumber(e164);
        finish();
      }
    },
    {inline: true},
  );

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
          {...field.props}
          autoFocus
          label={t('family.trusted.number')}
          hint={t('onboarding.person.numberHint')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => save.run()}
        />
        {save.error && <ErrorState message={save.error} />}
        <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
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
