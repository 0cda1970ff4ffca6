import { useState } from 'react';
import { search } from '../../../api/listings';
import { Finder } from '../../../components/curation/Finder';
import { FieldFrame, useField } from '../../../components/form';
import { PieceRow } from '../../../components/listings/PieceRow';
import { IconButton, Panel, Quiet } from '../../../components/ui';

export function PiecesField({ initial }) {
  const { onChange, rule, ...frame } = useField('listingIds');
  const [pieces, setPieces] = useState(initial);

  function keep(kept) {
    setPieces(kept);
    onChange(kept.map(({ id }) => id));
  }

  const without = (piece) => pieces.filter(({ id }) => id !== piece.id);
  return (
    <FieldFrame
      {...frame}
      hint={`${pieces.length} of up to ${rule.maxItems}, in the order added.`}
    >
      {pieces.map((piece) => (
        <PieceRow
          key={piece.id}
          piece={piece}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${piece.title}`}
              onPress={() => keep(without(piece))}
            />
          }
        >
          {piece.isOnOffer === false && (
            <Quiet tone="caution">
              No longer on offer, so Home leaves it out.
            </Quiet>
          )}
        </PieceRow>
      ))}
      <Panel>
        <Finder
          label="Find a piece to add"
          sourceFor={search}
          renderMatch={(piece) => (
            <PieceRow
              key={piece.id}
              piece={piece}
              trailing={
                <IconButton
                  icon="add"
                  label={`Add ${piece.title}`}
                  disabled={
                    pieces.length >= rule.maxItems ||
                    without(piece).length < pieces.length
                  }
                  onPress={() => keep([...pieces, piece])}
                />
              }
            />
          )}
        />
      </Panel>
    </FieldFrame>
  );
}
