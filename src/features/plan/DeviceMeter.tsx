import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segments, Stack, Text} from '../../shared/components';

export function DeviceMeter({
  used,
  limit,
}: {
  used: number;
  limit: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap="sm">
      <Segments filled={used} total={limit} />
      <Text variant="tag">
        {t(used > limit ? 'plan.devicesOver' : 'plan.devicesUsed', {
          used,
          limit,
        })}
      </Text>
    </Stack>
  );
}
