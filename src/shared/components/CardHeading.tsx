import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLargeText, type Tone} from '../theme';
import type {IconName} from './glyphs';
import {IconTile} from './IconTile';
import {Stack} from './Stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  children: ReactNode;
}

/** A bold icon beside a card's title, or above it when large text needs the width. */
export function CardHeading({icon, tone, children}: Props): ReactElement {
  const beside = !useLargeText();
  return (
    <Stack row={beside}>
      <IconTile name={icon} tone={tone} solid />
      <View style={beside && styles.beside}>{children}</View>
    </Stack>
  );
}

const styles = StyleSheet.create({beside: {flex: 1}});
