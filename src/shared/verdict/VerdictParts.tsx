import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PartResult} from '../../domain/types';
import {Row, RowGroup, Section, Text} from '../components';
import {useDates, useRegion} from '../hooks';
import {describePart, describePartReasons} from '../i18n/describeVerdict';
import {verdictBadge} from './VerdictBadge';

/** The sender, each link, each number and the wording, each with its own verdict. */
export function VerdictParts({
  parts,
}: {
  parts: readonly PartResult[];
}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const region = useRegion();
  return (
    <Section title={t('check.parts')}>
      <RowGroup>
        {parts.map((part, index) => {
          const {role, name} = describePart(t, part, region);
          return (
            <Row
              key={index}
              testID="verdict-part"
              title={role}
              badge={verdictBadge(t, part.verdict)}>
              {name ? <Text>{name}</Text> : null}
              <Text variant="caption">
                {describePartReasons(t, part, dates).join(' ')}
              </Text>
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}
