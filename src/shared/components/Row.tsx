import type {ReactElement, ReactNode} from 'react';
import {Icon} from './Icon';
import {RowFrame, type RowContent} from './RowFrame';

interface Props extends RowContent {
  onPress?: () => void;
  /** A control of its own at the row's end, such as an IconButton. */
  trailing?: ReactNode;
}

/** A card of its own, or one line of a RowGroup. */
export function Row(props: Props): ReactElement {
  const leadsOn = props.onPress && !props.trailing;
  return (
    <RowFrame
      {...props}
      mark={leadsOn && <Icon name="chevron" color="secondary" size={18} />}
    />
  );
}
