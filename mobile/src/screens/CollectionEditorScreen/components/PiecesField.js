import { search } from '../../../api/listings';
import { Finder } from '../../../components/curation/Finder';
import { FieldFrame, useField } from '../../../components/form';
import { PieceRow } from '../../../components/listings/PieceRow';
import { IconButton, Panel, Quiet } from '../../../components/ui';

export function PiecesField({ initial }) {
  const { value: ids, onChange, form, rule, ...frame } = useField('listingIds');
  // In the form, so that her draft can still show them.
  const added = form.getValues('addedPieces') ?? [];
  const known = [...initial, ...added];
  const pieces = ids.map((id) => known.find((piece) => piece.id === id));

  function add(piece) {
    form.setValue('addedPieces', [...added, piece]);
    onChange([...ids, piece.id]);
  }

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
              onPress={() => onChange(ids.filter((id) => id !== piece.id))}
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
                  once
                  icon="add"
                  label={`Add ${piece.title}`}
                  disabled={
                    pieces.length >= rule.maxItems || ids.includes(piece.id)
                  }
                  onPress={() => add(piece)}
                />
              }
            />
          )}
        />
      </Panel>
    </FieldFrame>
  );
}
