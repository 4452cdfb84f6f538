import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {space, useColors, type Tone} from '../theme';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './glyphs';
import {IconTile} from './IconTile';
import {Notice} from './Notice';
import {Stack} from './Stack';
import {Text} from './Text';

export function LoadingState({label}: {label?: string}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const caption = label ?? t('common.loading');
  return (
    <Stack center style={styles.state}>
      <ActivityIndicator
        aria-label={caption}
        size="large"
        color={colors.accent}
      />
      <Text aria-hidden color="secondary" center>
        {caption}
      </Text>
    </Stack>
  );
}

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyProps): ReactElement {
  return (
    <Stack gap="xl" style={styles.state}>
      <Stack center>
        <IconTile name={icon} tone={tone} size={72} />
        <Text variant="figure" center>
          {title}
        </Text>
        <Text color="secondary" center>
          {message}
        </Text>
      </Stack>
      {action && <Button variant="tinted" {...action} />}
    </Stack>
  );
}

interface ErrorProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({message, onRetry}: ErrorProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="danger"
      message={message}
      action={
        onRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry}
      }
    />
  );
}

const styles = StyleSheet.create({
  state: {paddingHorizontal: space.sm, paddingVertical: space.xxl * 1.5},
});
