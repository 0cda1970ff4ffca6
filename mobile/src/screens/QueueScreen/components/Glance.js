import { View } from 'react-native';
import { doorGlance } from '../../../api/entry';
import { Row, Stack } from '../../../components/layout';
import { Panel, Quiet, Text } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { useTheme } from '../../../theme';
import { formatDay } from '../../../utils/days';

const CHART_HEIGHT = 44;
const SERIES = { applications: 'outline', joins: 'accent' };

const Figure = ({ value, label }) => (
  <Stack gap={0}>
    <Text variant="section">{value}</Text>
    <Quiet>{label}</Quiet>
  </Stack>
);

function WeeklyChart({ weeks }) {
  const { colours } = useTheme();
  const most = Math.max(
    1,
    ...weeks.flatMap(({ applications, joins }) => [applications, joins]),
  );
  const inWords = weeks.map(
    ({ from, applications, joins }) =>
      `From ${formatDay(from)}, ${applications} applied and ${joins} joined`,
  );
  const latest = weeks.at(-1);
  return (
    <Stack gap={6} style={{ flexGrow: 1, flexBasis: 260 }}>
      <Row
        accessible
        role="img"
        aria-label={inWords.join('. ')}
        gap={8}
        style={{ height: CHART_HEIGHT }}
      >
        {weeks.map((week) => (
          <Row
            key={week.from}
            gap={2}
            style={{ flex: 1, height: '100%', alignItems: 'flex-end' }}
          >
            {Object.entries(SERIES).map(([series, tone]) => (
              <View
                key={series}
                style={{
                  flex: 1,
                  height: week[series]
                    ? Math.max(4, (CHART_HEIGHT * week[series]) / most)
                    : 1,
                  borderRadius: 2,
                  backgroundColor: colours[tone],
                }}
              />
            ))}
          </Row>
        ))}
      </Row>
      <Row spread wrap gap={4}>
        <Quiet>{`${weeks.length} weeks`}</Quiet>
        <Quiet>
          {`This week: ${latest.applications.toLocaleString()} applied, `}
          <Quiet tone="accent">{`${latest.joins.toLocaleString()} joined`}</Quiet>
        </Quiet>
      </Row>
    </Stack>
  );
}

export function Glance() {
  const { data } = useRead(doorGlance);
  if (!data) return null;
  const { members, approved, joined, weeks } = data;
  return (
    <Panel
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 32,
      }}
    >
      <Figure
        value={members.toLocaleString()}
        label={members === 1 ? 'member' : 'members'}
      />
      <Figure
        value={approved ? `${Math.round((100 * joined) / approved)}%` : '–'}
        label="of approved have joined"
      />
      <WeeklyChart weeks={weeks} />
    </Panel>
  );
}
