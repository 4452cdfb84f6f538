import {useState, type ReactElement} from 'react';
import {MAX_NOTE_LENGTH} from '@kithbell/contract/alerts';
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
import {
  useAction,
  useDiscardGuard,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import {VERDICT_LOOK} from '../../shared/verdict/looks';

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
  const [note, setNote] = useState('');
  const [answer, setAnswer] = useState<Answer>();
  const [tried, setTried] = useState(false);
  const length = [...note.trim()].length;
  const tooLong = length > MAX_NOTE_LENGTH;
  const saysNothing = isQuestion && !answer && length === 0;
  const resolve = useAction(
    async () => {
      setTried(true);
      if (!tooLong && !saysNothing) {
        await alerts.resolve(alert.id, note, answer);
        sheet.onClose();
      }
    },
    {inline: true},
  );
  const resolved = alert.state === 'resolved';
  useDiscardGuard(length > 0 && !resolved);

  const missing = tried && saysNothing ? t('inbox.answer.needed') : null;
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
              onPress={() => setAnswer(choice)}
            />
          ))}
        </RowGroup>
      )}
      <TextField
        multiline
        label={t('inbox.resolve.note')}
        hint={t('inbox.resolve.noteHint')}
        value={note}
        error={
          tooLong ? t('inbox.resolve.tooLong', {max: MAX_NOTE_LENGTH}) : missing
        }
        onChangeText={setNote}
      />
      {resolved && !resolve.busy ? (
        <Notice
          message={t('inbox.resolve.beaten', {name: nameOf(alert.resolvedBy)})}
        />
      ) : (
        <>
          {resolve.error && <ErrorState message={resolve.error} />}
          <Button
            icon={isQuestion ? 'send' : 'check'}
            label={t(
              isQuestion ? 'inbox.answer.submit' : 'inbox.resolve.submit',
            )}
            busy={resolve.busy}
            onPress={resolve.run}
          />
        </>
      )}
    </Sheet>
  );
}
