import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {space, useLargeText, type Tone} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import type {IconName} from './glyphs';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

const TONE_ICON: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  good: 'checkCircle',
  warning: 'warning',
  danger: 'warning',
};

interface Props {
  /** A danger notice is read out when it appears. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  tone = 'accent',
  icon = TONE_ICON[tone],
  title,
  message,
  action,
  children,
  testID,
}: Props): ReactElement {
  const largeText = useLargeText();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : null);
  return (
    <Card tone={tone} testID={testID}>
      <View role={urgent ? 'alert' : undefined} style={styles.line}>
        {!largeText && <Icon name={icon} color={tone} />}
        <Stack grow gap="xs">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{message}</Text>
        </Stack>
      </View>
      {action && <Button variant="outlined" tone={tone} {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.md},
});
