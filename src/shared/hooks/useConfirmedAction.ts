import {useConfirm, type Question} from '../components/Confirm';
import {useAction, type Action} from './useAction';

/** An action that asks its question first, and works only on a yes. */
export function useConfirmedAction(
  question: Question,
  work: () => Promise<unknown>,
): Action<[]> {
  const confirm = useConfirm();
  return useAction(async () => {
    if (await confirm(question)) {
      await work();
    }
  });
}
