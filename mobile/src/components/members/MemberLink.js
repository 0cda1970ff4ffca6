import { countryName } from '../../utils/countries';
import { Row, Stack } from '../layout';
import { Heading, Icon, Quiet, Text, Touchable } from '../ui';
import { Avatar } from '../ui/Avatar';

export const MemberLink = ({ person, detail = 'See her closet' }) => (
  <Touchable to={['MemberCloset', { id: person.id }]}>
    <Row>
      <Avatar person={person} />
      <Stack grow gap={0}>
        <Text variant="strong">{person.displayName}</Text>
        <Quiet>
          {[countryName(person.country), detail].filter(Boolean).join(' · ')}
        </Quiet>
      </Stack>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Row>
  </Touchable>
);

export const MemberHeading = ({ person }) => (
  <Stack centred gap={4}>
    <Avatar person={person} size={88} />
    <Heading centred>{person.displayName}</Heading>
    <Quiet>{countryName(person.country)}</Quiet>
  </Stack>
);
