import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Whether content has moved under the header, which then draws its edge. */
export function useScrolled(): [boolean, ScrollViewProps['onScroll']] {
  const [scrolled, setScrolled] = useState(false);
  return [
    scrolled,
    ({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > 0),
  ];
}
