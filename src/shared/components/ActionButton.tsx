import type {ReactElement} from 'react';
import {useAction} from '../hooks/useAction';
import {Button, type ButtonProps} from './Button';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  action: () => Promise<unknown>;
}

/** A button that is busy while its action runs, and shows a failure as a toast. */
export function ActionButton({
  action,
  variant = 'outlined',
  ...button
}: Props): ReactElement {
  const {run, busy} = useAction(action);
  return <Button {...button} variant={variant} busy={busy} onPress={run} />;
}
