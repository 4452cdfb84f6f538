import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {useScrolled} from './useScrolled';

interface Props extends ScreenFrameProps {
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen whose children stand 16 points apart. */
export function Screen({children, scrollRef, ...frame}: Props): ReactElement {
  const [scrolled, onScroll] = useScrolled();
  return (
    <ScreenFrame {...frame} scrolled={scrolled}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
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
