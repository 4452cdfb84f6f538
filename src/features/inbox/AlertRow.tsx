import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {alertHeadline} from '../../services/alerts/alertHeadline';
import type {InboxAlert} from '../../services/alerts/types';
import {Row, Stack, Text} from '../../shared/components';
import {useHousehold, useRegion} from '../../shared/hooks';
import {alertLook} from '../../shared/verdict/alertLook';
import {AlertBadges} from './AlertBadges';
import {
  describeFacts,
  describeResolution,
  describeSource,
} from './describeAlert';

interface Props {
  alert: InboxAlert;
  time: string;
}

export function AlertRow({alert, time}: Props): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const household = useHousehold();
  const name = household.nameOf(alert.resolvedBy);
  const source = describeSource(alert, useRegion());
  return (
    <Row
      testID="alert"
      {...alertLook(alert)}
      title={alertHeadline(t, alert, household)}
      subtitle={describeFacts(t, alert, time)}
      onPress={() => navigate('AlertDetail', {alertId: alert.id})}>
      {source ? (
        <Text variant="caption" color="body">
          {source}
        </Text>
      ) : null}
      <Stack gap="sm" style={styles.below}>
        <AlertBadges alert={alert} />
        {alert.answer && (
          <Text variant="tag">{describeResolution(t, alert, name)}</Text>
        )}
        {alert.note ? (
          <Text variant="caption" color="body" numberOfLines={3}>
            {alert.answer
              ? alert.note
              : t('inbox.quote', {name, note: alert.note})}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({below: {marginTop: 2}});
