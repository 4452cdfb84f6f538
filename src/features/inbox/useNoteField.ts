import {MAX_NOTE_LENGTH} from '@kithbell/contract/alerts';
import {useTranslation} from 'react-i18next';
import {useCheckedField, type Field} from '../../shared/forms/useField';

/** `required`: someone is waiting for a reply, and no answer has been chosen. */
export function useNoteField(required: boolean): Field<string> {
  const {t} = useTranslation();
  return useCheckedField<string>(typed => {
    const note = typed.trim();
    if ([...note].length > MAX_NOTE_LENGTH) {
      return {error: t('inbox.resolve.tooLong', {max: MAX_NOTE_LENGTH})};
    }
    return required && !note
      ? {error: t('inbox.answer.needed')}
      : {value: note};
  });
}
