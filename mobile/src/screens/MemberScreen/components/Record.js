import { useNavigation } from '@react-navigation/native';
import { wayInOf } from '../../../components/members/MemberCard';
import {
  Facts,
  Heading,
  Menu,
  Notice,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { displayCode } from '../../../utils/inviteCodes';
import { counted, daysLeft, shortDate } from '../../../utils/wording';

export function Suspension({ suspendedAt, suspender, suspensionNote }) {
  if (!suspender) return null;
  return (
    <Notice
      tone="caution"
      text={`Suspended by ${suspender.displayName} on ${shortDate(suspendedAt)}.`}
    >
      {suspensionNote ? (
        <Text variant="small" selectable>
          {suspensionNote}
        </Text>
      ) : null}
    </Notice>
  );
}

/** Leads to whoever let her in, and to the batch that her code was from. */
export function WayIn({ joinedBy, inviter, batchLabel }) {
  const navigation = useNavigation();
  if (!inviter) return null;
  const isApplicant = joinedBy === 'waitlist';
  const person = {
    icon: isApplicant ? 'hourglass-outline' : 'mail-open-outline',
    label: wayInOf({ joinedBy, inviter }),
    detail: isApplicant && `Approved by ${inviter.displayName}`,
    onPress: () => navigation.push('Member', { id: inviter.id }),
  };
  const batch = {
    icon: 'ticket-outline',
    label: batchLabel,
    detail: 'The batch that her code came from',
    to: ['CodeBatch', { label: batchLabel }],
  };
  return <Menu rows={batchLabel ? [person, batch] : [person]} />;
}

export const Application = ({ name, email, handle, about, createdAt }) => (
  <>
    <Heading>Her application</Heading>
    <Panel>
      <Facts
        rows={[
          ['Applied', shortDate(createdAt)],
          ['Name', name],
          ['Email', email],
          ['Handle', handle],
        ]}
      />
      {about ? <Text selectable>{about}</Text> : null}
    </Panel>
  </>
);

export const LiveCodes = ({ liveCodes, counts: { liveClubCodes } }) => (
  <>
    <Heading>Live codes</Heading>
    {liveCodes.length > 0 && (
      <Panel>
        <Facts
          rows={liveCodes.map(({ code, expiresAt }) => [
            displayCode(code),
            daysLeft(expiresAt),
          ])}
        />
      </Panel>
    )}
    {liveClubCodes > 0 && (
      <Menu
        rows={[
          {
            icon: 'ticket-outline',
            label: `${counted(liveClubCodes, 'code')} made for the club`,
            to: 'Codes',
          },
        ]}
      />
    )}
    {liveCodes.length + liveClubCodes === 0 && <Quiet>None.</Quiet>}
  </>
);
