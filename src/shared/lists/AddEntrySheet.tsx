import {useState, type ReactElement} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import {parseBlocklistEntry} from '../../domain/typed';
import {
  Button,
  ErrorState,
  Sheet,
  SwitchRow,
  TextField,
  useToast,
} from '../components';
import {useParsedField} from '../forms/useField';
import {useForm} from '../forms/useForm';
import {useHousehold, useRegion, useServices} from '../hooks';

interface Props {
  visible: boolean;
  /** Whose Blocklist it goes on, when not this member's own. */
  memberId?: string;
  onClose: () => void;
  onAdded: () => void;
}

export function AddEntrySheet({
  visible,
  memberId,
  onClose,
  onAdded,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {members} = useHousehold();
  const region = useRegion();
  const toast = useToast();
  const field = useParsedField(text => parseBlocklistEntry(text, region));
  const [forFamily, setForFamily] = useState(false);
  const form = useForm({subject: field}, async ({subject}) => {
    await lists.block(subject, forFamily ? WHOLE_FAMILY : memberId);
    field.props.onChangeText('');
    setForFamily(false);
    toast({
      message: t('blocklist.blocked', {
        subject: formatSubject(subject, region),
      }),
    });
    onAdded();
  });
  return (
    <Sheet visible={visible} title={t('blocklist.add.title')} onClose={onClose}>
      <TextField
        {...form.input('subject')}
        autoFocus
        label={t('blocklist.add.label')}
        hint={t('blocklist.add.hint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {members.length > 1 && (
        <SwitchRow
          title={t('blocklist.add.forFamily')}
          value={forFamily}
          onChange={setForFamily}
        />
      )}
      {form.error && <ErrorState message={form.error} />}
      <Button
        icon="block"
        label={t('check.block')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
