import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {View} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {Card} from '../../shared/components';
import {makeStyles, space} from '../../shared/theme';
import {ConcernAdvice} from './Advice';
import {MemberHeading} from './MemberHeading';
import {PhoneStatus} from './PhoneStatus';
import {useMemberHealth} from './useMemberHealth';

export function MemberCard({member}: {member: Member}): ReactElement {
  const styles = useStyles();
  const {navigate} = useAppNavigation();
  const health = useMemberHealth(member);
  return (
    <Card
      testID="member"
      onPress={() => navigate('MemberSettings', {memberId: member.id})}>
      <MemberHeading member={member} health={health} leadsOn />
      {health.phones.length === 0 && (
        <ConcernAdvice concern="noPhone" member={member} />
      )}
      {health.phones.map(phone => (
        <View key={phone.device.id} style={styles.phone}>
          <PhoneStatus member={member} phone={phone} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  phone: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
