import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answer, InboxAlert} from '../../services/alerts/types';
import {
  Button,
  ChoiceRow,
  ErrorState,
  Notice,
  RowGroup,
  Sheet,
  TextField,
} from '../../shared/components';
import {useForm} from '../../shared/forms/useForm';
import {useDiscardGuard, useHousehold, useServices} from '../../shared/hooks';
import {VERDICT_LOOK} from '../../shared/verdict/looks';
import {useNoteField} from './useNoteField';

const ANSWERS: Answer[] = ['scam', 'safe'];

interface Props {
  alert: InboxAlert;
  title: string;
  isQuestion: boolean;
  visible: boolean;
  onClose: () => void;
}

/** Keeps the note while it is closed, and asks before the screen is left with it. */
export function ResolveSheet({
  alert,
  isQuestion,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const {nameOf} = useHousehold();
  const [answer, setAnswer] = useState<Answer>();
  const noteField = useNoteField(isQuestion && !answer);
  const form = useForm({note: noteField}, async ({note}) => {
    await alerts.resolve(alert.id, note, answer);
    sheet.onClose();
  });
  const resolved = alert.state === 'resolved';
  useDiscardGuard(form.started && !resolved);

  function choose(choice: Answer): void {
    setAnswer(choice);
    noteField.setError(null);
  }

  return (
    <Sheet {...sheet}>
      {isQuestion && (
        <RowGroup role="radiogroup" aria-label={t('inbox.answer.which')}>
          {ANSWERS.map(choice => (
            <ChoiceRow
              key={choice}
              {...VERDICT_LOOK[choice]}
              title={t(`inbox.answer.${choice}`)}
              selected={choice === answer}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
      )}
      <TextField
        {...form.input('note')}
        multiline
        label={t('inbox.resolve.note')}
        hint={t('inbox.resolve.noteHint')}
      />
      {resolved && !form.busy ? (
        <Notice
          message={t('inbox.resolve.beaten', {name: nameOf(alert.resolvedBy)})}
        />
      ) : (
        <>
          {form.error && <ErrorState message={form.error} />}
          <Button
            icon={isQuestion ? 'send' : 'check'}
            label={t(
              isQuestion ? 'inbox.answer.submit' : 'inbox.resolve.submit',
            )}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Sheet>
  );
}
