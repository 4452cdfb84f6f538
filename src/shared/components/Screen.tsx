import {useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {useScrollToTop} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

interface Props extends ScreenFrameProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scrolling screen whose children stand 16 points apart. */
export function Screen({children, scrollRef, ...frame}: Props): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  useScrollToTop(scroll);
  return (
    <ScreenFrame {...frame}>
      {({heading, onScroll}) => (
        <ScrollView
          ref={scroll}
          tabIndex={0}
          onScroll={onScroll}
          scrollEventThrottle={100}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {heading}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
});
