import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../shared/components/Logo';
import {Text} from '../shared/components/Text';
import {makeStyles, space} from '../shared/theme';

/** For whoever built the app, so it is not translated. */
export function ConfigProblem({problem}: {problem: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Logo size={72} />
      <Text variant="figure" center>
        This build protects nothing yet
      </Text>
      <Text center>{problem}</Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xxl,
    backgroundColor: colors.page,
  },
}));
