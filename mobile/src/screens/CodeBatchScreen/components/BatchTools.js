import { useState } from 'react';
import { revokeClubCodes } from '../../../api/invites';
import { Row } from '../../../components/layout';
import { ActionButton, Button, Segments } from '../../../components/ui';
import { printPage } from '../../../device/documents';
import { copyText } from '../../../services/sharing';
import { showToast } from '../../../stores/overlays';
import { displayCode } from '../../../utils/inviteCodes';
import { counted } from '../../../utils/wording';
import { useStyles } from '../CodeBatchScreen.styles';
import { cardsPage } from '../printedCards';

const asLines = (invites) =>
  invites.map(({ code, link }) => `${displayCode(code)}\t${link}`).join('\n');

/** Acts on the newest codes unless she asks for all, as older cards may be in guests' hands. */
export function BatchTools({ unused, newestAt }) {
  const styles = useStyles();
  const [scope, setScope] = useState('newest');
  const newest = unused.filter(({ createdAt }) => createdAt === newestAt);
  const hasChoice = newest.length > 0 && newest.length < unused.length;
  const isNewestOnly = hasChoice && scope === 'newest';
  const chosen = isNewestOnly ? newest : unused;
  const names = {
    newest: `Newest ${newest.length}`,
    all: `All ${unused.length} unused`,
  };
  return (
    <>
      {hasChoice && (
        <Segments
          label="Which codes"
          values={Object.keys(names)}
          nameOf={(value) => names[value]}
          chosen={scope}
          onPress={setScope}
        />
      )}
      <Row wrap gap={8}>
        <Button
          compact
          kind="primary"
          icon="print-outline"
          style={styles.print}
          label={`Print ${counted(chosen.length, 'card')}`}
          onPress={() => printPage(cardsPage(chosen))}
        />
        {chosen.length > 1 && (
          <>
            <Button
              compact
              style={styles.tool}
              label="Copy list"
              onPress={() => copyText(asLines(chosen))}
            />
            <ActionButton
              compact
              kind="danger"
              style={styles.tool}
              label={`Revoke ${chosen.length}`}
              question={{
                title: isNewestOnly
                  ? `Revoke the newest ${chosen.length} codes?`
                  : `Revoke all ${chosen.length} unused codes?`,
                detail:
                  'They stop working at once, on cards already given out too. Those who have joined stay members.',
                yes: 'Revoke codes',
              }}
              write={() => revokeClubCodes(chosen.map(({ code }) => code))}
              onDone={(count) => showToast(`${counted(count, 'code')} revoked`)}
            />
          </>
        )}
      </Row>
    </>
  );
}
