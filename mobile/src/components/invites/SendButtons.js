import { copyText, openMail, shareText } from '../../services/sharing';
import { Row } from '../layout';
import { Button } from '../ui';

/** Ways to pass on a letter. Copy and Share take `text`, if only part of it should go. */
export function SendButtons({
  letter,
  text = letter.text,
  mailLabel = letter.to && 'Mail',
  onSent,
  children,
}) {
  const button = (send) => ({
    compact: true,
    onPress: async () => (await send()) && onSent?.(),
  });
  return (
    <Row wrap gap={8}>
      <Button
        {...button(() => copyText(text))}
        icon="copy-outline"
        label="Copy"
      />
      <Button
        {...button(() => shareText(text))}
        icon="share-outline"
        label="Share"
      />
      {mailLabel ? (
        <Button
          {...button(() => openMail(letter))}
          icon="mail-outline"
          label={mailLabel}
        />
      ) : null}
      {children}
    </Row>
  );
}
