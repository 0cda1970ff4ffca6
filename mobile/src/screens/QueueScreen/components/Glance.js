import { View } from 'react-native';
import { doorGlance } from '../../../api/queue';
import { Row, Stack } from '../../../components/layout';
import { Panel, Quiet, Text } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { useTheme } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { CHART_HEIGHT, styles } from '../QueueScreen.styles';

const Figure = ({ value, label }) => (
  <Stack gap={0}>
    <Text variant="section">{value}</Text>
    <Quiet>{label}</Quiet>
  </Stack>
);

function WeeklyChart({ weeks }) {
  const { colours } = useTheme();
  const fills = { applications: colours.outline, joins: colours.accent };
  const most = Math.max(
    1,
    ...weeks.flatMap(({ applications, joins }) => [applications, joins]),
  );
  const heightOf = (count) =>
    count ? Math.max(4, (CHART_HEIGHT * count) / most) : 1;
  const inWords = weeks.map(
    ({ from, applications, joins }) =>
      `From ${formatDay(from)}, ${applications} applied and ${joins} joined`,
  );
  const latest = weeks.at(-1);
  return (
    <Stack gap={6} style={styles.chart}>
      <Row
        accessible
        role="img"
        aria-label={inWords.join('. ')}
        gap={8}
        style={styles.weeks}
      >
        {weeks.map((week) => (
          <Row key={week.from} gap={2} style={styles.week}>
            {Object.entries(fills).map(([series, backgroundColor]) => (
              <View
                key={series}
                style={[
                  styles.bar,
                  { height: heightOf(week[series]), backgroundColor },
                ]}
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

export function Glance({ isInTitle }) {
  const { data } = useRead(doorGlance);
  if (!data) return null;
  const { members, approved, joined, weeks } = data;
  const Frame = isInTitle ? View : Panel;
  return (
    <Frame style={[styles.glance, isInTitle && styles.glanceInTitle]}>
      <Figure
        value={members.toLocaleString()}
        label={members === 1 ? 'member' : 'members'}
      />
      <Figure
        value={approved ? `${Math.round((100 * joined) / approved)}%` : '–'}
        label="of approved have joined"
      />
      <WeeklyChart weeks={weeks} />
    </Frame>
  );
}
