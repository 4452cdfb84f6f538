import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../shared/components';
import {useHousehold} from '../../shared/hooks';
import {makeStyles, radius, space} from '../../shared/theme';
import type {Concern} from './memberHealth';

/** Something that is wrong, and what to do about it. */
export function Advice({
  title,
  remedy,
}: {
  title: string;
  remedy: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.advice}>
      <Text variant="tag" color="heading">
        {title}
      </Text>
      <Text variant="caption" color="body">
        {remedy}
      </Text>
    </View>
  );
}

export function ConcernAdvice({
  concern,
  member,
}: {
  concern: Concern;
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const whose = useHousehold().me.id === member.id ? 'own' : 'other';
  return (
    <Advice
      title={t(`family.concern.${concern}.title`)}
      remedy={t(`family.concern.${concern}.${whose}`, {
        name: member.displayName,
      })}
    />
  );
}

const useStyles = makeStyles(colors => ({
  advice: {
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));
